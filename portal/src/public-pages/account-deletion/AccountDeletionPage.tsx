import { useState, type ReactElement } from 'react';

import { privacy } from '../../../../src/i18n/pt-BR/privacy';
import { PublicLayout } from '../PublicLayout';
import { Verdict } from '../Verdict';
import { DeletionForm } from './DeletionForm';

export function AccountDeletionPage(): ReactElement {
  const [isSent, setIsSent] = useState(false);

  return (
    <PublicLayout title="Excluir conta do Balcão">
      <section className="card stack">
        {Object.values(privacy.deletion.effects).map(({ title, text }) => (
          <div key={title}>
            <strong>{title}</strong>
            <p className="caption">{text}</p>
          </div>
        ))}
      </section>
      <p className="notice info">
        Tem o aplicativo? Peça em Mais, Ajustes, {privacy.deletion.title}.
      </p>
      {isSent ? (
        <div role="status">
          <Verdict
            isPositive
            title="Pedido recebido"
            explanation="Se este CPF tiver uma conta, o sindicato vai falar com você em até 15 dias para confirmar sua identidade."
          />
        </div>
      ) : (
        <DeletionForm onSent={() => setIsSent(true)} />
      )}
      <a href={`${import.meta.env.BASE_URL}privacidade/`}>
        Política de privacidade
      </a>
    </PublicLayout>
  );
}
