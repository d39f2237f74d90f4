import { cursorPaging } from '../api/cursor-paging';
import { generatedApi, type InboxPage } from '../api/endpoints.generated';

export const inboxApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listInboxPages: build.infiniteQuery<
      InboxPage,
      { isMember: boolean },
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: queryArg.isMember ? '/notifications' : '/notices',
        params: { cursor: pageParam },
      }),
      providesTags: ['Notifications'],
    }),
  }),
});
