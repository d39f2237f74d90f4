import React from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { lightColors, palette } from '../../themes';

/** Paper is white in both schemes, so whatever is drawn on it uses the light colours. */
export const paints = {
  ...palette,
  paper: palette.white,
  rule: lightColors.border,
  mint: lightColors.successTint,
  /** Dark green that Illustration lightens in the dark scheme, for shapes that touch the disc. */
  ink: 'currentColor',
};

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
}

export function Stroke({
  d,
  color = paints.rule,
  width = 5,
}: StrokeProps): React.JSX.Element {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const glyphPaths = {
  plus: 'M-10 0h20M0-10v20',
  check: 'M-9 1l6 6 12-13',
  cross: 'M-7-7l14 14M7-7l-14 14',
  alert: 'M0-10v11M0 10v.1',
};

interface GlyphBadgeProps {
  glyph: keyof typeof glyphPaths;
  fill?: string;
}

/** The round badge at the lower right of a scene. */
export function GlyphBadge({
  glyph,
  fill = paints.accent,
}: GlyphBadgeProps): React.JSX.Element {
  return (
    <G transform="translate(129 121)">
      <Circle r={22} fill={fill} />
      <Stroke d={glyphPaths[glyph]} color={paints.onAccent} width={4.5} />
    </G>
  );
}

interface PlacedShapeProps {
  x: number;
  y: number;
  scale?: number;
  fill?: string;
}

export function Sparkle({
  x,
  y,
  scale = 1,
  fill = paints.yellow,
}: PlacedShapeProps): React.JSX.Element {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-9Q1.5-1.5 9 0 1.5 1.5 0 9-1.5 1.5-9 0-1.5-1.5 0-9z"
      fill={fill}
    />
  );
}

/** Head and shoulders; (x, y) is the middle of the base. */
export function Person({
  x,
  y,
  scale = 1,
  fill,
}: PlacedShapeProps): React.JSX.Element {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={fill}>
      <Circle cy={-25} r={8} />
      <Path d="M-14-2a14 13 0 0 1 28 0q0 2-2 2h-24q-2 0-2-2z" />
    </G>
  );
}

export function Coin({ x, y, scale = 1 }: PlacedShapeProps): React.JSX.Element {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={22} fill={paints.yellow} />
      <Stroke
        d="M6-7H-2a3.5 3.5 0 0 0 0 7h4a3.5 3.5 0 0 1 0 7h-8M0-12v4M0 8v4"
        color={paints.brand}
        width={3.5}
      />
    </G>
  );
}
