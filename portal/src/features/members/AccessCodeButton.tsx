import { KeyRound } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { SecretDialog } from '../../components/actions/SecretDialog';
import { formatDateTime } from '../../utils/dates';

const INSTRUCTIONS = [
  'Abra o aplicativo Balcão e toque em "Entrar".',
  'Toque em "Primeiro acesso" e digite o seu CPF.',
  'Toque em "Já tenho um código" e digite o código acima.',
  'Crie a sua senha. Não mostre o código a ninguém.',
];

export function AccessCodeButton({
  member,
}: {
  member: Schemas['StaffMember'];
}): ReactElement {
  const [accessCode, setAccessCode] =
    useState<Schemas['FrontDeskAccessCode']>();
  return (
    <>
      <ActionButton
        label="Código de acesso"
        confirmLabel="Gerar código"
        icon={KeyRound}
        title="Gerar código de acesso?"
        description={`Confira um documento com foto de ${member.name}. Quem tiver o código poderá criar uma nova senha para o aplicativo.`}
        onSubmit={() =>
          unwrapData(
            api.POST('/staff/members/{member_id}/access-codes', {
              params: { path: { member_id: member.id } },
            }),
          )
        }
        onSuccess={setAccessCode}
      />
      {accessCode && (
        <SecretDialog
          title="Código de acesso ao aplicativo"
          description={`Para ${member.name}. Vale uma única vez, até ${formatDateTime(accessCode.expiresAt)}.`}
          secret={accessCode.code}
          instructions={INSTRUCTIONS}
          onClose={() => setAccessCode(undefined)}
        />
      )}
    </>
  );
}
