import type { Company, ReceivedInvitation, User } from '@earthworks/shared';
import { create } from 'zustand';
import { defaultServerUrl } from '@/backend/default-server';

export type EndReason = 'expired' | 'deactivated';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  serverUrl: string;
  user: User | null;
  company: Company | null;
  invitations: ReceivedInvitation[];
  /** The user was joined to the company by its invitation alone, and has not yet agreed that it is theirs. */
  justJoined: boolean;
  /** The address whose sign-in code is awaited. */
  codeSentTo: string | null;
  /** Why the server ended the last session. */
  endedBecause: EndReason | null;
}

export interface Member {
  user: User;
  company: Company;
}

export const NOBODY = { user: null, company: null, invitations: [], justJoined: false };

export const useSession = create<SessionState>(() => ({
  status: 'loading',
  serverUrl: defaultServerUrl(),
  ...NOBODY,
  codeSentTo: null,
  endedBecause: null,
}));

// It outlasts a sign-out, because screens render once more on their way out.
const useLastMember = create<{ member: Member | null }>(() => ({ member: null }));

useSession.subscribe(({ user, company }) => {
  const { member } = useLastMember.getState();
  const isChanged = user !== member?.user || company !== member.company;
  if (user && company && isChanged) useLastMember.setState({ member: { user, company } });
});

/** Lets a signed-out screen put this member's records into words. */
export const showFormerMember = (member: Member): void => useLastMember.setState({ member });

function memberOf({ member }: { member: Member | null }): Member {
  if (!member) throw new Error('No member of a company has signed in.');
  return member;
}

export const useMember = (): Member => useLastMember(memberOf);
export const currentMember = (): Member => memberOf(useLastMember.getState());
