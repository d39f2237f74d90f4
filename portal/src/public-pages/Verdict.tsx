import { CircleCheckBig, CircleX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface VerdictProps {
  isPositive: boolean;
  title: string;
  explanation: string;
  /** Details below the coloured heading. */
  children?: ReactNode;
}

/** The outcome of a check or a request, legible from across a counter. */
export function Verdict({
  isPositive,
  title,
  explanation,
  children,
}: VerdictProps): ReactElement {
  const Icon = isPositive ? CircleCheckBig : CircleX;
  return (
    <section className="card result">
      <div className={`verdict ${isPositive ? 'success' : 'danger'}`}>
        <Icon size={64} />
        <h2>{title}</h2>
        <p>{explanation}</p>
      </div>
      {children}
    </section>
  );
}
