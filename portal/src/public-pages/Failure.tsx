import { CloudOff } from 'lucide-react';
import type { ReactElement } from 'react';

interface FailureProps {
  message: string;
  /** Defaults to reloading the page. */
  onRetry?: () => void;
}

export function Failure({
  message,
  onRetry = () => location.reload(),
}: FailureProps): ReactElement {
  return (
    <div className="failure warning">
      <CloudOff size={44} />
      <p role="alert">{message}</p>
      <button type="button" className="button secondary" onClick={onRetry}>
        Tentar de novo
      </button>
    </div>
  );
}
