import {
  matchesSearch,
  nameOrder,
  REGISTER_ENTITIES,
  type Material,
  type RegisterEntity,
  type Site,
  type Vehicle,
} from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  List,
  Row,
  Screen,
  SearchField,
  Segmented,
  type IconName,
} from '@/components/ui';
import { isActive, REGISTER_KEYS, registerDetail, registerName } from '@/features/pickers/register-options';
import { PendingBadge } from '@/features/sync/pending-badge';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useSyncStatus } from '@/store/sync-status';
import { openItemForm } from './register-form';

const ICONS: Record<RegisterEntity, IconName> = {
  site: 'location-outline',
  vehicle: 'bus-outline',
  material: 'layers-outline',
};

function ItemRow({
  entity,
  item,
}: {
  entity: RegisterEntity;
  item: Site | Vehicle | Material;
}): ReactElement {
  const { t } = useTranslation();
  const isPending = useRecords((state) => state.pending.has(item.id));
  const isArchived = !isActive(item);
  return (
    <Row
      testID="register-row"
      title={registerName(entity, item)}
      detail={dotted(
        entity === 'vehicle' && t(`registers.types.${(item as Vehicle).type}`),
        entity === 'material' && t(`units.${(item as Material).defaultUnit}`),
        registerDetail(entity, item),
      )}
      marks={
        (isArchived || isPending) && (
          <>
            {isArchived && <Badge icon="archive" text={t('common.archived')} />}
            <PendingBadge recordId={item.id} />
          </>
        )
      }
      onPress={() => openItemForm(entity, item.id)}
    />
  );
}

export function RegistersScreen(): ReactElement {
  const { t } = useTranslation();
  const [entity, setEntity] = useState<RegisterEntity>('site');
  const [query, setQuery] = useState('');
  const register = useRecords((state) => state[REGISTER_KEYS[entity]]);
  const hasSyncedOnce = useSyncStatus((status) => status.hasSyncedOnce);
  const order = nameOrder(useFormat().language);
  const found = [...register.values()]
    .filter((item) => matchesSearch(query, registerName(entity, item), registerDetail(entity, item)))
    .sort(
      (a, b) =>
        Number(isActive(b)) - Number(isActive(a)) || order(registerName(entity, a), registerName(entity, b)),
    );

  function show(next: RegisterEntity): void {
    setEntity(next);
    setQuery('');
  }

  return (
    <Screen
      title={t('office.registers')}
      width="list"
      scroll={false}
      footer={<Button icon="add" label={t(`registers.${entity}.add`)} onPress={() => openItemForm(entity)} />}
    >
      <List
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemRow entity={entity} item={item} />}
        header={
          <>
            <Segmented
              label={t('office.registers')}
              options={REGISTER_ENTITIES.map((value) => ({ value, label: t(`registers.${value}.tab`) }))}
              value={entity}
              onChange={show}
            />
            {register.size > 0 && <SearchField value={query} onChangeText={setQuery} />}
          </>
        }
        footer={
          register.size === 0 && !hasSyncedOnce ? (
            <Banner icon="cloud-download-outline" text={t('setup.notFetched')} />
          ) : register.size === 0 ? (
            <EmptyState
              icon={ICONS[entity]}
              title={t(`registers.${entity}.empty`)}
              message={t(`registers.${entity}.emptyMessage`)}
            />
          ) : (
            found.length === 0 && <EmptyState icon="search" title={t('common.nothingFound')} />
          )
        }
      />
    </Screen>
  );
}
