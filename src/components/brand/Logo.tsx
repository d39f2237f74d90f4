import React from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { palette } from '../../themes';

interface LogoProps {
  size?: number;
}

function Logo({ size = 84 }: LogoProps): React.JSX.Element {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={palette.brand} />
      <Path
        d="M25 22h13v16a10 10 0 0 1-20 0v-9a7 7 0 0 1 7-7zM58 22h13a7 7 0 0 1 7 7v9a10 10 0 0 1-20 0z"
        fill={palette.accent}
      />
      <Path d="M38 22h20v16a10 10 0 0 1-20 0z" fill={palette.white} />
      <Rect x={18} y={59} width={60} height={8} rx={4} fill={palette.yellow} />
      <Rect x={26} y={65} width={7} height={11} rx={3} fill={palette.yellow} />
      <Rect x={63} y={65} width={7} height={11} rx={3} fill={palette.yellow} />
    </Svg>
  );
}

export default Logo;
