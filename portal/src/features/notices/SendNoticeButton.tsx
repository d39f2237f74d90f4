import { Megaphone } from 'lucide-react';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, TextInput } from 'react-admin';

import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { createChoices } from '../../components/inputs/choices';
import { requireText } from '../../components/inputs/validators';
import { AudienceSummary } from './AudienceSummary';
import { AUDIENCE_LABELS } from './notice-labels';

interface SendNoticeButtonProps {
  /** The published article that the notice announces and opens. */
  article?: Schemas['StaffNewsArticle'];
}

export function SendNoticeButton({
  article,
}: SendNoticeButtonProps): ReactElement {
  return (
    <ActionButton
      label={article ? 'Avisar' : 'Novo aviso'}
      variant={article ? 'outlined' : 'contained'}
      size={article && 'small'}
      icon={Megaphone}
      maxWidth="sm"
      title={article ? 'Avisar sobre a notícia' : 'Novo aviso'}
      description="O texto aparece na tela bloqueada do celular e não pode ser alterado nem apagado depois."
      confirmLabel="Enviar aviso"
      successMessage="Aviso enviado."
      defaultValues={{
        audience: 'everyone',
        title: article?.title,
        body: article && (article.summary ?? 'Toque para ler a notícia.'),
      }}
      onSubmit={(values: Schemas['NoticeInput']) =>
        api.POST('/staff/notices', {
          body: { ...values, newsItemId: article?.id },
        })
      }
    >
      <TextInput
        source="title"
        label="Título"
        autoFocus
        validate={requireText(120)}
      />
      <TextInput
        source="body"
        label="Mensagem"
        multiline
        minRows={3}
        validate={requireText(2000)}
      />
      <RadioButtonGroupInput
        source="audience"
        label="Quem recebe"
        choices={createChoices(AUDIENCE_LABELS)}
        helperText={false}
      />
      <AudienceSummary />
    </ActionButton>
  );
}
