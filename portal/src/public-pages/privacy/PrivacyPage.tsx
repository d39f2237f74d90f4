import type { ReactElement } from 'react';
import { api, unwrapData, type Schemas } from '../../api/client';
import { RichTextBlocks } from '../../rich-text/RichTextBlocks';
import { PublicLayout } from '../PublicLayout';
import { useAsyncResult } from '../use-async-result';

function fetchPolicy(): Promise<Schemas['PageDetail']> {
  return unwrapData(
    api.GET('/pages/{slug}', { params: { path: { slug: 'privacy' } } }),
  );
}

export function PrivacyPage(): ReactElement {
  const { data: policy, error } = useAsyncResult(fetchPolicy);
  return (
    <PublicLayout title="Política de privacidade">
      {error && (
        <p role="alert" className="notice danger">
          {error.message}
        </p>
      )}
      {!policy && !error && (
        <p role="status" className="caption">
          Carregando…
        </p>
      )}
      {policy && (
        <>
          <RichTextBlocks blocks={policy.body} />
          <a
            className="button secondary"
            href={`${import.meta.env.BASE_URL}excluir-conta/`}
          >
            Pedir a exclusão da conta
          </a>
        </>
      )}
    </PublicLayout>
  );
}
