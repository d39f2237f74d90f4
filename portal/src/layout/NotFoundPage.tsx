import { Compass } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkButton } from '../components/actions/LinkButton';
import { EmptyState } from '../components/feedback/EmptyState';

export function NotFoundPage(): ReactElement {
  return (
    <EmptyState
      icon={Compass}
      title="Página não encontrada"
      description="Este endereço não existe ou não faz parte do seu perfil de acesso."
      action={
        <LinkButton to="/" label="Ir para o início" variant="contained" />
      }
    />
  );
}
