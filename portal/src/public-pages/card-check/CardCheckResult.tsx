import { UserRound } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { Verdict } from '../Verdict';

const EXPLANATIONS: Record<Schemas['CardCheckResult'], string> = {
  valid: 'Sócio ativo. Confira a foto e o nome.',
  expired: 'A validade terminou.',
  suspended: 'O cadastro está suspenso.',
  cancelled: 'O cadastro está cancelado.',
  not_found: 'Nenhum sócio tem esta matrícula.',
  not_authentic: 'Este código não foi emitido pelo sindicato.',
};

/** Reads the date from the text, because the API's values are already in the union's zone. */
function formatIsoDate(isoDate: string): string {
  return isoDate.slice(0, 10).split('-').reverse().join('/');
}

interface CardCheckResultProps {
  check: Schemas['CardCheck'];
}

export function CardCheckResult({ check }: CardCheckResultProps): ReactElement {
  const { result, holder, checkedAt } = check;
  const isValid = result === 'valid';
  return (
    <Verdict
      isPositive={isValid}
      title={isValid ? 'Carteirinha válida' : 'Carteirinha inválida'}
      explanation={EXPLANATIONS[result]}
    >
      {holder && (
        <div className="holder">
          {holder.photoUrl ? (
            <img
              className="holder-photo"
              src={holder.photoUrl}
              alt={`Foto de ${holder.name}`}
            />
          ) : (
            <span className="holder-photo caption">
              <UserRound size={40} />
              Sem foto: peça um documento
            </span>
          )}
          <div>
            <h2>{holder.name}</h2>
            <p>Matrícula {holder.registrationNumber}</p>
            <p>Validade {formatIsoDate(holder.cardExpiry)}</p>
          </div>
        </div>
      )}
      <p className="caption checked-at">
        Consultada em {formatIsoDate(checkedAt)} às {checkedAt.slice(11, 19)}
      </p>
    </Verdict>
  );
}
