import { useTheme } from '@mui/material';
import { useId, type ReactElement } from 'react';

interface AwningProps {
  scallopWidth: number;
}

/** The logo's awning, as a decorative top border for a brand-coloured surface. */
export function Awning({ scallopWidth }: AwningProps): ReactElement {
  const { tokens } = useTheme().palette;
  const patternId = useId();
  const radius = scallopWidth / 2;
  return (
    <svg
      aria-hidden
      width="100%"
      height={radius}
      style={{ display: 'block', flexShrink: 0 }}
    >
      <pattern
        id={patternId}
        width={scallopWidth * 2}
        height={radius}
        patternUnits="userSpaceOnUse"
      >
        <circle cx={radius} r={radius} fill={tokens.accent} opacity={0.22} />
        <circle
          cx={radius * 3}
          r={radius}
          fill={tokens.onBrand}
          opacity={0.1}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
