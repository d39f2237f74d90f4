import { cursorPaging } from '../api/cursor-paging';
import {
  generatedApi,
  type StatementPageRead,
} from '../api/endpoints.generated';

export const feesApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getStatementPages: build.infiniteQuery<
      StatementPageRead,
      void,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({
        url: '/statement',
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Fees'],
    }),
  }),
});
