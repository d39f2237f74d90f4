import { cursorPaging } from '../api/cursor-paging';
import {
  generatedApi,
  type ListNewsApiArg,
  type NewsFeed,
} from '../api/endpoints.generated';

type NewsFilter = Pick<ListNewsApiArg, 'categoryId' | 'search'>;

export const newsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listNewsPages: build.infiniteQuery<NewsFeed, NewsFilter, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/news',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['News'],
    }),
  }),
});
