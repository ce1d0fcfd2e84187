import type { User } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner } from '@/components/ui';

export type Standing = 'working' | 'invited' | 'mailFailed' | 'notJoined' | 'left' | 'deactivated';

export function standingOf({ active, authId, leftAt, mailFailedAt }: User): Standing {
  if (active && authId) return 'working';
  if (active) return mailFailedAt ? 'mailFailed' : 'invited';
  if (leftAt) return 'left';
  return authId ? 'deactivated' : 'notJoined';
}

const LOOKS = {
  invited: { tone: 'secondary', icon: 'mail' },
  mailFailed: { tone: 'danger', icon: 'mail' },
  notJoined: { tone: 'secondary', icon: 'close' },
  left: { tone: 'secondary', icon: 'exit' },
  deactivated: { tone: 'warning', icon: 'ban' },
} as const;

export function StandingBadge({ member }: { member: User }): ReactElement | null {
  const { t } = useTranslation();
  const standing = standingOf(member);
  return standing === 'working' ? null : (
    <Badge {...LOOKS[standing]} text={t(`team.standings.${standing}`)} />
  );
}

export function StandingBanner({ member }: { member: User }): ReactElement | null {
  const { t } = useTranslation();
  const standing = standingOf(member);
  return standing === 'working' ? null : (
    <Banner {...LOOKS[standing]} text={t(`team.standingDetails.${standing}`)} />
  );
}
