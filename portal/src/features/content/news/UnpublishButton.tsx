import { EyeOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../../api/client';
import { ActionButton } from '../../../components/actions/ActionButton';

export function UnpublishButton({
  articleId,
}: {
  articleId: string;
}): ReactElement {
  return (
    <ActionButton
      label="Tirar do ar"
      size="small"
      icon={EyeOff}
      tone="warning"
      title="Tirar a notícia do ar?"
      description="Ela sai do aplicativo e volta a ser um rascunho."
      onSubmit={() =>
        api.POST('/staff/news/{article_id}/unpublish', {
          params: { path: { article_id: articleId } },
        })
      }
      successMessage="A notícia saiu do ar."
    />
  );
}
