import type { User } from '@earthworks/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { useTeam } from '@/features/team/use-team';

interface Page {
  cursor: string | null;
  hasMore: boolean;
}

interface Search<P> {
  /** Empty unless they are a current answer. */
  pages: P[];
  people: User[] | undefined;
  nameOf: (userId: string) => string;
  loadMore: () => void;
  /** Goes under the rows: a spinner, or why there are no more and a retry. */
  status: ReactElement | null;
}

interface Options<P> {
  key: readonly unknown[];
  enabled: boolean;
  fetchPage: (cursor: string | undefined) => Promise<P>;
}

/** A paged search of everyone's entries, with the team that names them. */
export function useSearch<P extends Page>({ key, enabled, fetchPage }: Options<P>): Search<P> {
  const { t } = useTranslation();
  const team = useTeam();
  const search = useInfiniteQuery({
    queryKey: key,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.cursor : null),
  });
  const isCurrent = enabled && team.isSuccess && (search.isSuccess || search.isFetchNextPageError);

  const both = {
    error: search.error ?? team.error,
    isPending: search.isPending || team.isPending,
    isFetching: search.isFetching || team.isFetching,
    refetch: () =>
      Promise.all([team.refetch(), search.isFetchNextPageError ? search.fetchNextPage() : search.refetch()]),
  };
  const status = search.isFetchingNextPage && !both.error ? <Loading /> : <QueryStatus query={both} />;

  return {
    pages: isCurrent ? search.data.pages : [],
    people: team.data,
    nameOf: (userId) => team.data?.find(({ id }) => id === userId)?.displayName ?? t('common.unknown'),
    loadMore: () => {
      if (isCurrent && search.isSuccess && search.hasNextPage)
        void search.fetchNextPage({ cancelRefetch: false });
    },
    status: enabled ? status : null,
  };
}
