import { matchesSearch } from '@earthworks/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Row, SearchField, SectionLabel } from '@/components/ui';
import { EmptyRegister } from '@/features/pickers/empty-register';
import { usePickableOptions } from '@/features/pickers/use-pickable-options';
import { useRecords } from '@/store/records';

interface Props {
  value: string | null;
  onChange: (siteId: string) => void;
  /** The rest of the form, above the list. */
  children: ReactNode;
  footer?: ReactNode;
}

/** The sites to check in at, the worker's recent ones first. */
export function SiteList({ value, onChange, children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const shifts = useRecords((state) => state.shifts);
  const [query, setQuery] = useState('');
  const options = usePickableOptions('site', { recentIds: shifts.map((shift) => shift.siteId) });
  const found = options.filter(({ label, detail }) => matchesSearch(query, label, detail));

  return (
    <List
      data={found}
      extraData={value}
      keyExtractor={(option) => option.value}
      renderItem={({ item }) => (
        <Row
          title={item.label}
          detail={item.detail}
          selected={item.value === value}
          onPress={() => onChange(item.value)}
        />
      )}
      header={
        <>
          {children}
          <SectionLabel>{t('entities.site')}</SectionLabel>
          {options.length === 0 ? (
            <EmptyRegister entity="site" />
          ) : (
            <SearchField value={query} onChangeText={setQuery} />
          )}
        </>
      }
      footer={
        options.length > 0 && found.length === 0 ? (
          <EmptyState icon="search" title={t('common.nothingFound')} />
        ) : (
          footer
        )
      }
    />
  );
}
