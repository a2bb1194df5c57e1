import type {
  InfiniteData,
  QueryKey,
  QueryKeyWithDataTag,
  UndefinedInitialDataInfiniteOptions,
} from '@tanstack/react-query';

type OptionsWithoutPagination<Page, Error, Data, Key extends QueryKey, PageParam> = Omit<
  UndefinedInitialDataInfiniteOptions<Page, Error, Data, Key, PageParam>,
  'initialPageParam' | 'getNextPageParam'
>;

declare module '@tanstack/react-query' {
  /**
   * The generated client leaves initialPageParam and getNextPageParam to CURSOR_PAGINATION. That
   * call matches none of the library's overloads, and without this one its page type is lost.
   */
  export function infiniteQueryOptions<Page, Error, Data, Key extends QueryKey, PageParam>(
    options: OptionsWithoutPagination<Page, Error, Data, Key, PageParam>,
  ): OptionsWithoutPagination<Page, Error, Data, Key, PageParam> &
    QueryKeyWithDataTag<Key, InfiniteData<Page, PageParam>, Error>;
}
