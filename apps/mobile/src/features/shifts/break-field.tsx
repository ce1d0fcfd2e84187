import { MAX_BREAK_MINUTES } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Fill, Inline, Input, Segmented } from '@/components/ui';
import type { ShownPlan } from './use-planner';
import type { TimesDraft } from './use-times-draft';

const QUICK_MINUTES = ['0', '15', '30', '45', '60'];

interface Props {
  draft: TimesDraft;
  plan: ShownPlan | null;
  disabled?: boolean;
}

export function BreakField({ draft, plan, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('shift.breakMinutes');
  const control = {
    value: draft.breakText,
    onChange: (breakText: string) => draft.enter({ breakText }),
    disabled,
  };
  const tooLong = plan?.problem?.code === 'break_too_long' ? plan.error : null;
  const error = draft.isBreakUnreadable ? t('shift.breakInvalid', { max: MAX_BREAK_MINUTES }) : tooLong;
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
