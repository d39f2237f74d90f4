import type { ReactElement, ReactNode } from 'react';
import { api, unwrapData, type Schemas } from '../api/client';
import { useAsyncResult } from './use-async-result';

interface PublicLayoutProps {
  title: string;
  children: ReactNode;
}

function fetchUnion(): Promise<Schemas['UnionProfile']> {
  return unwrapData(api.GET('/union'));
}

/** The phone-width column of a public page, under the union's name. */
export function PublicLayout({
  title,
  children,
}: PublicLayoutProps): ReactElement {
  const union = useAsyncResult(fetchUnion).data;
  return (
    <div className="page">
      <header className="page-header">
        <img
          src={`${import.meta.env.BASE_URL}logo.svg`}
          alt=""
          width={44}
          height={44}
        />
        <div>
          <h1>{title}</h1>
          <p className="caption">{union?.name ?? 'Balcão'}</p>
        </div>
      </header>
      <main className="stack">{children}</main>
    </div>
  );
}
