import React from 'react';
import Svg, { Circle, ClipPath, Defs, G, Rect } from 'react-native-svg';

import type { ThemeSetting } from '../../redux';
import { darkColors, lightColors, type ThemeColors } from '../../themes';

const HEIGHT = 96;

function renderHome(colors: ThemeColors): React.JSX.Element {
  return (
    <G>
      <Rect width={104} height={HEIGHT} fill={colors.background} />
      <Rect x={12} y={12} width={80} height={32} rx={7} fill={colors.brand} />
      <Circle cx={77} cy={28} r={8} fill={colors.accent} />
      <Rect x={12} y={54} width={30} height={30} rx={6} fill={colors.border} />
      <Rect x={49} y={59} width={43} height={6} rx={3} fill={colors.text} />
      <Rect x={49} y={72} width={28} height={6} rx={3} fill={colors.border} />
    </G>
  );
}

/** A miniature of Home. The system theme is drawn half light and half dark. */
function ThemePreview({ theme }: { theme: ThemeSetting }): React.JSX.Element {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 104 ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {renderHome(theme === 'dark' ? darkColors : lightColors)}
      {theme === 'system' && (
        <>
          <Defs>
            <ClipPath id="rightHalf">
              <Rect x={52} width={52} height={HEIGHT} />
            </ClipPath>
          </Defs>
          <G clipPath="url(#rightHalf)">{renderHome(darkColors)}</G>
        </>
      )}
    </Svg>
  );
}

export default ThemePreview;
