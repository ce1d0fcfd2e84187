import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Fill, Inline, Input, Segmented } from '@/components/ui';

const QUICK_MINUTES = ['0', '15', '30', '45', '60'];

interface Props {
  value: string;
  onChange: (typed: string) => void;
  error?: string | null;
  disabled?: boolean;
}

export function BreakField({ error, ...control }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('shift.breakMinutes');
  return (
    <Field label={label} error={error}>
      <Inline wrap>
        <Fill min={240}>
          <Segmented
            {...control}
            label={t('shift.usualBreaks')}
            options={QUICK_MINUTES.map((value) => ({ value, label: value }))}
          />
        </Fill>
        <Fill min={64}>
          <Input
            label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={control.value}
            error={error}
            disabled={control.disabled}
            onChangeText={control.onChange}
          />
        </Fill>
      </Inline>
    </Field>
  );
}
