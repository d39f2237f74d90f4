import type { ReactElement, ReactNode } from 'react';
import {
  CreateBase,
  EditBase,
  useResourceContext,
  type CreateBaseProps,
  type FormProps,
} from 'react-admin';
import { QueryView } from '../feedback/QueryView';
import { PageForm } from './PageForm';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface RecordFormPageProps
  extends
    PageHeaderProps,
    Pick<CreateBaseProps, 'redirect' | 'transform'>,
    Pick<FormProps, 'defaultValues'> {
  /** Buttons beside "Salvar", inside the form's context. */
  secondaryActions?: ReactNode;
  children: ReactNode;
}

/** A form that posts to `/staff/<resource>`. */
export function CreatePage({
  redirect = 'list',
  transform,
  defaultValues,
  secondaryActions,
  children,
  ...header
}: RecordFormPageProps): ReactElement {
  const resource = useResourceContext();
  return (
    <CreateBase redirect={redirect} transform={transform}>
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

/** A form that reads and replaces `/staff/<resource>/<id>`. */
export function EditPage({
  redirect = 'list',
  transform,
  defaultValues,
  secondaryActions,
  children,
  ...header
}: RecordFormPageProps): ReactElement {
  const resource = useResourceContext();
  return (
    <EditBase
      mutationMode="pessimistic"
      redirect={redirect}
      redirectOnError={false}
      // `QueryView` shows a failure, so react-admin's notification would repeat it.
      queryOptions={{ onError: () => {} }}
      transform={transform}
      render={({ record, error, refetch }) => (
        <QueryView query={{ data: record, error, refetch }}>
          {() => (
            <>
              <PageHeader backTo={`/${resource}`} {...header} />
              <PageForm
                defaultValues={defaultValues}
                secondaryActions={secondaryActions}
              >
                {children}
              </PageForm>
            </>
          )}
        </QueryView>
      )}
    />
  );
}
