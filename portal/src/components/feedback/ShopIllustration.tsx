import { useTheme } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { tones, type Tone } from '../../../../src/themes/colors';

const STRIPE_INDEXES = [0, 1, 2, 3, 4];

interface ShopIllustrationProps {
  icon: LucideIcon;
  tone?: Tone;
  width?: number;
}

/** A shop front with `icon` on its counter. */
export function ShopIllustration({
  icon: Icon,
  tone = 'success',
  width = 200,
}: ShopIllustrationProps): ReactElement {
  const { tokens } = useTheme().palette;
  const { foreground, tint } = tones[tone];
  return (
    <svg aria-hidden viewBox="0 0 240 170" width={width}>
      <circle cx={120} cy={85} r={84} fill={tokens[tint]} />
      <circle cx={203} cy={30} r={13} fill={tokens.yellow} />
      <circle cx={24} cy={62} r={5} fill={tokens.sky} />
      <rect
        x={58}
        y={44}
        width={124}
        height={110}
        fill={tokens.background}
        stroke={tokens.border}
      />
      {STRIPE_INDEXES.map(index => (
        <path
          key={index}
          d={`M${50 + index * 28} 36h28v16a14 14 0 0 1-28 0z`}
          fill={index % 2 === 0 ? tokens.accent : tokens.onBrand}
          stroke={tokens.accent}
        />
      ))}
      <rect
        x={46}
        y={27}
        width={148}
        height={12}
        rx={6}
        fill={tokens.success}
      />
      <Icon
        x={99}
        y={76}
        size={42}
        strokeWidth={1.6}
        color={tokens[foreground]}
      />
      <rect x={58} y={128} width={124} height={26} fill={tokens.input} />
      <rect
        x={50}
        y={123}
        width={140}
        height={10}
        rx={5}
        fill={tokens.yellow}
      />
      <path
        d="M208 138c-12-6-13-20-9-27 8 5 11 16 9 27 1-11 6-17 14-19 1 8-4 17-14 19z"
        fill={tokens.accent}
      />
      <path d="M197 136h22l-3 18h-16z" fill={tokens.coral} />
      <rect
        x={18}
        y={152}
        width={210}
        height={5}
        rx={2.5}
        fill={tokens.success}
      />
    </svg>
  );
}
