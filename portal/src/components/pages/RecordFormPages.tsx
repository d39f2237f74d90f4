import type { ReactElement } from 'react';
import {
  CreateBase,
  EditBase,
  useResourceContext,
  type CreateBaseProps,
} from 'react-admin';
import { dataProvider } from '../../api/data-provider';
import { getReturnPath } from '../../utils/paths';
import { hasNoData } from '../../api/query-client';
import { QueryView } from '../feedback/QueryView';
import { EditForm } from './EditForm';
import { PageForm, type PageFormProps } from './PageForm';
import { PageHeader, type PageHeaderProps } from './PageHeader';

type EditPageProps = PageHeaderProps &
  Pick<CreateBaseProps, 'redirect'> &
  Pick<PageFormProps, 'secondaryActions' | 'children'>;

type CreatePageProps = EditPageProps & Pick<PageFormProps, 'defaultValues'>;

/** A form that posts to `/staff/<resource>`. */
export function CreatePage({
  redirect = 'list',
  defaultValues,
  secondaryActions,
  children,
  ...header
}: CreatePageProps): ReactElement {
  const resource = useResourceContext();
  return (
    <CreateBase redirect={redirect}>
      <PageHeader backTo={`/${resource}`} {...header} />
      <PageForm
        defaultValues={defaultValues}
        secondaryActions={secondaryActions}
      >
        {children}
      </PageForm>
    </CreateBase>
  );
}

/** A form that reads and updates `/staff/<resource>/<id>`. */
export function EditPage({
  redirect,
  secondaryActions,
  actions,
  children,
  ...header
}: EditPageProps): ReactElement {
  const resource = useResourceContext()!;
  return (
    <EditBase
      mutationMode="pessimistic"
      redirect={redirect ?? getReturnPath(`/${resource}`)}
      redirectOnError={false}
      // `QueryView` shows a failure, so react-admin's notification would repeat it.
      queryOptions={{ onError: () => {}, refetchOnReconnect: hasNoData }}
      render={({ record, error, save }) => (
        <>
          <PageHeader
            backTo={`/${resource}`}
            actions={record && actions}
            {...header}
          />
          <QueryView query={{ data: record, error }}>
            {loadedRecord => (
              <EditForm
                key={loadedRecord.id}
                record={loadedRecord}
                load={async () =>
                  (await dataProvider.getOne(resource, loadedRecord)).data
                }
                save={async values => save!(values)}
                secondaryActions={secondaryActions}
              >
                {children}
              </EditForm>
            )}
          </QueryView>
        </>
      )}
    />
  );
}
