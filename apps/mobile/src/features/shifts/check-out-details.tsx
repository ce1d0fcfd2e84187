import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { StretchSummary } from './stretch-summary';
import type { CheckOut } from './use-check-out';

/** What stands under the times on both forms that end a stretch. */
export function CheckOutDetails({
  form,
  onDiscard,
}: {
  form: CheckOut;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { plan, stretch, loads } = form;
  return (
    <>
      <StretchSummary stretch={plan?.worked ? plan.stretch : stretch} counted={plan?.counted} loads={loads} />
      {form.isMistakeOffered && (
        <Button
          kind="danger"
          size="small"
          icon="trash-outline"
          label={t('shift.discardMistake')}
          onPress={onDiscard}
        />
      )}
    </>
  );
}
