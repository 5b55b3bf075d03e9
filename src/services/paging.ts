import type { InfiniteData } from '@tanstack/react-query';

/** The options of an infinite query whose pages end with a `nextCursor`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** Returns `data` with the changes of `getChanges` applied to each page. */
export function updatePages<Page>(
  data: InfiniteData<Page>,
  getChanges: (page: Page, pageIndex: number) => Partial<Page>,
): InfiniteData<Page> {
  const pages = data.pages.map((page, pageIndex) => ({ ...page, ...getChanges(page, pageIndex) }));
  return { ...data, pages };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

export function keepFirstPage<Data>(data: Data): Data {
  if (!isInfiniteData(data)) return data;
  return { ...data, pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** JSON stores the first page's undefined cursor as null, which the API refuses. */
export function restorePageParams<Data>(data: Data): Data {
  if (!isInfiniteData(data)) return data;
  return { ...data, pageParams: data.pageParams.map((pageParam) => pageParam ?? undefined) };
}
