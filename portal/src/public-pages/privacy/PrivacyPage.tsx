import type { ReactElement } from 'react';
import { api, unwrapData, type Schemas } from '../../api/client';
import { RichTextBlocks } from '../../rich-text/RichTextBlocks';
import { Failure } from '../Failure';
import { Prompt } from '../Prompt';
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
      {error && <Failure message={error.message} />}
      {!policy && !error && (
        <div role="status">
          <Prompt text="Carregando…" />
        </div>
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
