import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

/** Holds a result's space with an instruction, or without `icon`, with a progress message. */
export function Prompt({
  icon: Icon,
  text,
}: {
  icon?: LucideIcon;
  text: string;
}): ReactElement {
  return (
    <p className="prompt">
      <span className="prompt-disc">
        {Icon ? (
          <Icon size={44} />
        ) : (
          <LoaderCircle size={44} className="spinner" />
        )}
      </span>
      {text}
    </p>
  );
}
