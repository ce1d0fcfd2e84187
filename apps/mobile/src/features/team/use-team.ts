import type { User } from '@earthworks/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/features/queries/query-client';
import { backend } from '@/store/session';

const TEAM_KEY = ['team'];
const teamQuery = { queryKey: TEAM_KEY, queryFn: (): Promise<User[]> => backend().getTeam() };

const activeFirst = (users: User[]): User[] =>
  [...users].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) ||
      a.displayName.localeCompare(b.displayName, undefined, { numeric: true }),
  );

/** Everyone in the company, with those who are invited, deactivated or have left. */
export const useTeam = (): UseQueryResult<User[]> => useQuery({ ...teamQuery, select: activeFirst });

export const refreshTeam = (): Promise<void> => queryClient.invalidateQueries({ queryKey: TEAM_KEY });

/** Asks the server now, and shows its answer on every open screen. */
export const refetchTeam = (): Promise<User[]> => queryClient.query(teamQuery);
