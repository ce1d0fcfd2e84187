import { MAX_PAGE_SIZE } from '@earthworks/shared';

interface Page {
  cursor: string | null;
  hasMore: boolean;
}

export async function allPages<T extends Page>(
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<T>,
): Promise<T[]> {
  const pages: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    pages.push(page);
    cursor = (page.hasMore && page.cursor) || undefined;
  } while (cursor);
  return pages;
}
