import type { RegisterEntity } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, type Option } from '@/components/ui';
import { usePickableOptions } from './use-pickable-options';

interface Props {
  entity: RegisterEntity;
  label?: string;
  value: string | null;
  onChange: (id: string) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  recentIds?: readonly (string | null)[];
  /** Unless given: the active items, and the present value. */
  mayPick?: (id: string) => boolean;
  error?: string | null;
  disabled?: boolean;
}

export function RegisterField({
  entity,
  label,
  onChange,
  onClear,
  recentIds,
  mayPick,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const options = usePickableOptions(entity, { recentIds, mayPick, keepId: field.value });
  const none: Option<string | null>[] = onClear ? [{ value: null, label: t('common.none') }] : [];
  return (
    <SelectField
      {...field}
      label={label ?? t(`entities.${entity}`)}
      options={[...none, ...options]}
      onChange={(id) => (id === null ? onClear?.() : onChange(id))}
    />
  );
}
