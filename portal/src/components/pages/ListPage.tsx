import { useEffect, type ReactElement } from 'react';
import { ListBase, useLocation, type ListBaseProps } from 'react-admin';
import { LIST_META } from '../../api/data-provider';
import { storeListSearch } from '../../utils/paths';
import { ListContent, PAGE_SIZES, type ListContentProps } from './ListContent';
import { PageHeader, type PageHeaderProps } from './PageHeader';

type ListQueryProps = Pick<
  ListBaseProps,
  'resource' | 'filter' | 'filterDefaultValues'
>;

const listDefaults = {
  perPage: PAGE_SIZES[0],
  storeKey: false,
  // `ListContent` shows a failure, so react-admin's notification would repeat it.
  queryOptions: { meta: LIST_META, onError: (): void => {} },
} as const;

/** A section's table of records. Its filters are kept in the address. */
export function ListPage({
  title,
  description,
  backTo,
  actions,
  filters,
  empty,
  children,
  ...query
}: PageHeaderProps & ListContentProps & ListQueryProps): ReactElement {
  const { pathname, search } = useLocation();
  useEffect(() => storeListSearch(pathname, search), [pathname, search]);
  return (
    <ListBase {...listDefaults} {...query}>
      <PageHeader
        title={title}
        description={description}
        backTo={backTo}
        actions={actions}
      />
      <ListContent filters={filters} empty={empty}>
        {children}
      </ListContent>
    </ListBase>
  );
}

/** A table of records inside another page, such as a member tab. */
export function EmbeddedList({
  filters,
  empty,
  children,
  ...query
}: ListContentProps & ListQueryProps): ReactElement {
  return (
    <ListBase {...listDefaults} disableSyncWithLocation {...query}>
      <ListContent filters={filters} empty={empty}>
        {children}
      </ListContent>
    </ListBase>
  );
}
