import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column } from '@/components/ui';
import { useOpenShift } from '@/features/shifts/open-shift';
import { acknowledgeCompany, useMember, useSession } from '@/store/session';
import { LeaveButton } from './leave-button';

/** Names the company that the user joined without being asked, until they agree or start work. */
export function JoinedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { company } = useMember();
  const justJoined = useSession((session) => session.justJoined);
  const isCheckedIn = useOpenShift() !== undefined;

  useEffect(() => {
    if (justJoined && isCheckedIn) acknowledgeCompany();
  }, [justJoined, isCheckedIn]);

  if (!justJoined) return null;
  return (
    <Column gap="xs">
      <Banner
        icon="business-outline"
        text={t('membership.joined', { company: company.name })}
        action={<Button kind="plain" size="small" label={t('common.ok')} onPress={acknowledgeCompany} />}
      />
      <LeaveButton label={t('membership.notMine')} />
    </Column>
  );
}
