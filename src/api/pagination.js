/** The react-query options of a cursor list. The query's `data` is the items of all loaded pages. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
};

const EMPTY_LIST = { pages: [{ items: [] }], pageParams: [null] };

/** Returns the cached data of a cursor list with `updateItems(items, pageIndex)` applied to each page. */
export const updatePageItems = (data, updateItems) => {
  const { pages, pageParams } = data ?? EMPTY_LIST;
  return {
    pageParams,
    pages: pages.map((page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) })),
  };
};
