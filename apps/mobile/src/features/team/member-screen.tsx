import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { MissingScreen } from '@/features/office/missing-screen';
import { MemberForm } from './member-form';
import { useTeam } from './use-team';

export function MemberScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  // Not `isSuccess`: a refetch that fails must not take a half-filled form away.
  const member = team.data?.find((user) => user.id === id);
  if (member) return <MemberForm member={member} />;
  if (team.isSuccess) return <MissingScreen title={t('team.member')} />;
  return (
    <Screen title={t('team.member')}>
      <QueryStatus query={team} />
    </Screen>
  );
}
