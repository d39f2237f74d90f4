import { UserRoundCheck, UserRoundX } from 'lucide-react';
import type { ReactElement } from 'react';

import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { EmployerPicker } from '../../components/inputs/EmployerPicker';
import { IdentityCheckInput } from '../../components/inputs/IdentityCheckInput';
import { ReasonInput } from '../../components/inputs/ReasonInput';

export function DecisionButtons({
  application,
}: {
  application: Schemas['ApplicationReview'];
}): ReactElement {
  const { id, name, email, employer, member } = application;
  const params = { path: { application_id: id } };

  return (
    <>
      <ActionButton
        label="Recusar"
        confirmLabel="Recusar pedido"
        icon={UserRoundX}
        tone="danger"
        title="Recusar o pedido?"
        description={`O motivo será enviado para ${email}. A pessoa poderá pedir de novo, e este pedido é apagado em 180 dias.`}
        onSubmit={(body: Schemas['ApplicationRejection']) =>
          api.POST('/staff/applications/{application_id}/rejection', {
            params,
            body,
          })
        }
        successMessage="Pedido recusado."
      >
        <ReasonInput />
      </ActionButton>
      <ActionButton<Schemas['ApplicationApproval'], Schemas['MemberOption']>
        label="Aprovar"
        confirmLabel="Aprovar filiação"
        variant="contained"
        disabled={Boolean(member) && member?.status !== 'cancelled'}
        icon={UserRoundCheck}
        title={`Aprovar ${name}?`}
        description={`As instruções do primeiro acesso serão enviadas para ${email}.`}
        onSubmit={body =>
          unwrapData(
            api.POST('/staff/applications/{application_id}/approval', {
              params,
              body,
            }),
          )
        }
        successMessage={({ registrationNumber }) =>
          `Filiação aprovada. Matrícula ${registrationNumber}.`
        }
      >
        <EmployerPicker
          helperText={`Em branco, vale "${employer}", que será cadastrada se for nova.`}
        />
        {member && <IdentityCheckInput />}
      </ActionButton>
    </>
  );
}
