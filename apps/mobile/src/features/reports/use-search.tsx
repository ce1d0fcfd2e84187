import type { Load, Shift } from '@earthworks/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loading } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { refreshTeam, useTeam } from '@/features/team/use-team';
import { learnItemsOf } from './use-labels';

interface Page {
  cursor: string | null;
  hasMore: boolean;
}

interface Search<P, Entry> {
  /** Absent unless it is a current answer. It holds the totals. */
  first: P | undefined;
  entries: Entry[];
  loadMore: () => void;
  /** Fetches the pages again, and gives the first. */
  refresh: () => Promise<P | undefined>;
  /** Goes under the rows: a spinner, or why there are no more and a retry. */
  status: ReactElement | null;
}

interface Options<P, Entry> {
  key: readonly unknown[];
  enabled: boolean;
  fetchPage: (cursor: string | undefined) => Promise<P>;
  entriesOf: (page: P) => Entry[];
}

/** A paged search of everyone's entries. A page is shown once the people and items in it have names. */
export function useSearch<P extends Page, Entry extends Shift | Load>({
  key,
  enabled,
  fetchPage,
  entriesOf,
}: Options<P, Entry>): Search<P, Entry> {
  const team = useTeam();

  async function fetchNamed(cursor: string | undefined): Promise<P> {
    const page = await fetchPage(cursor);
    const people = team.data && new Set(team.data.map(({ id }) => id));
    const hasStranger = people && entriesOf(page).some(({ userId }) => !people.has(userId));
    await Promise.all([learnItemsOf(entriesOf(page)), hasStranger && refreshTeam()]);
    return page;
  }

  const search = useInfiniteQuery({
    queryKey: key,
    enabled,
    queryFn: ({ pageParam }) => fetchNamed(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.cursor : null),
  });
  const isCurrent = enabled && team.isSuccess && (search.isSuccess || search.isFetchNextPageError);
  const pages = isCurrent ? search.data.pages : [];

  const both = {
    error: search.error ?? team.error,
    isPending: search.isPending || team.isPending,
    isFetching: search.isFetching || team.isFetching,
    refetch: () =>
      Promise.all([team.refetch(), search.isFetchNextPageError ? search.fetchNextPage() : search.refetch()]),
  };
  const status = search.isFetchingNextPage && !both.error ? <Loading /> : <QueryStatus query={both} />;

  return {
    first: pages[0],
    entries: pages.flatMap(entriesOf),
    loadMore: () => {
      if (isCurrent && search.isSuccess && search.hasNextPage)
        void search.fetchNextPage({ cancelRefetch: false });
    },
    refresh: async () => (await search.refetch({ throwOnError: true })).data?.pages[0],
    status: enabled ? status : null,
  };
}
