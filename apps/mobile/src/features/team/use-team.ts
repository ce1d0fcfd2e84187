import { nameOrder, type User } from '@earthworks/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/features/queries/query-client';
import { useFormat } from '@/i18n/format';
import { backend } from '@/store/session';

const TEAM_KEY = ['team'];
const teamQuery = { queryKey: TEAM_KEY, queryFn: (): Promise<User[]> => backend().getTeam() };

/** Everyone in the company, with those who are invited, deactivated or have left. The active come first. */
export function useTeam(): UseQueryResult<User[]> {
  const order = nameOrder(useFormat().language);
  return useQuery({
    ...teamQuery,
    select: (users) =>
      [...users].sort((a, b) => Number(b.active) - Number(a.active) || order(a.displayName, b.displayName)),
  });
}

export const refreshTeam = (): Promise<void> => queryClient.invalidateQueries({ queryKey: TEAM_KEY });

/** Asks the server now, and shows its answer on every open screen. */
export const refetchTeam = (): Promise<User[]> => queryClient.query(teamQuery);
