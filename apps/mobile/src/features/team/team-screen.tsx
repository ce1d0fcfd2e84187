import type { User } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Row, Screen, Section } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { useMember } from '@/store/session';
import { StandingBadge } from './standing';
import { useTeam } from './use-team';

function MemberRow({ member }: { member: User }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useMember().user.id === member.id;

  return (
    <Row
      testID="member-row"
      title={member.displayName}
      detail={member.email}
      marks={
        <>
          {member.role && <Badge icon="person" text={t(`roles.${member.role}`)} />}
          {isSelf && <Badge tone="accent" text={t('team.you')} />}
          <StandingBadge member={member} />
        </>
      }
      onPress={() => router.push({ pathname: '/office/member/[id]', params: { id: member.id } })}
    />
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  return (
    <Screen
      title={t('office.team')}
      width="list"
      footer={
        <Button
          icon="person-add-outline"
          label={t('team.inviteTitle')}
          disabled={!team.isSuccess}
          onPress={() => router.push('/office/invite')}
        />
      }
    >
      <QueryStatus query={team} />
      {team.isSuccess && (
        <Section>
          {team.data.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
