interface CursorPage {
  nextCursor?: string | null;
}

/** `infiniteQueryOptions` for a list that the API returns as `{items, nextCursor}`. */
export const cursorPaging = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: CursorPage): string | null =>
    lastPage.nextCursor ?? null,
};
