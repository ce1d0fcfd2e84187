import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { leaveCompany, useMember } from '@/store/session';
import { useConfirmLeaving } from './use-confirm-leaving';

export function LeaveButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, error } = useAction();
  const company = useMember().company.name;
  const confirmLeaving = useConfirmLeaving();

  async function leave(): Promise<void> {
    if (await confirmLeaving(t('membership.leaveTitle', { company }), t('membership.leave')))
      await leaveCompany();
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button kind="plain" size="small" label={label} busy={isRunning} onPress={() => run(leave)} />
    </>
  );
}
