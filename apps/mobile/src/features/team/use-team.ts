import type { User } from '@earthworks/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/features/queries/query-client';
import { backend } from '@/store/session';

const TEAM_KEY = ['team'];

const activeFirst = (users: User[]): User[] =>
  [...users].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) ||
      a.displayName.localeCompare(b.displayName, undefined, { numeric: true }),
  );

/** Everyone in the company, invited and deactivated people too. */
export const useTeam = (): UseQueryResult<User[]> =>
  useQuery({ queryKey: TEAM_KEY, queryFn: () => backend().getTeam(), select: activeFirst });

export const refreshTeam = (): Promise<void> => queryClient.invalidateQueries({ queryKey: TEAM_KEY });
