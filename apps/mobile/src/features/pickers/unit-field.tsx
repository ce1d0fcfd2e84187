import { UNITS, type Unit } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Segmented } from '@/components/ui';

interface Props {
  label: string;
  value: Unit;
  onChange: (unit: Unit) => void;
  disabled?: boolean;
}

export function UnitField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={props.label}>
      <Segmented {...props} options={UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))} />
    </Field>
  );
}
