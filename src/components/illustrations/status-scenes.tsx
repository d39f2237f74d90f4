import React from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { GlyphBadge, paints, Sparkle, Stroke } from './shapes';

export function NoResultsScene(): React.JSX.Element {
  return (
    <>
      <Rect x={34} y={32} width={78} height={94} rx={11} fill={paints.paper} />
      <Stroke d="M48 50h30" color={paints.accent} width={6} />
      <Stroke d="M48 66h44M48 80h20M48 94h14M48 108h20" />
      <Stroke d="M116 112l20 20" color={paints.yellow} width={12} />
      <Circle
        cx={98}
        cy={92}
        r={26}
        fill={paints.paper}
        stroke={paints.ink}
        strokeWidth={8}
      />
      <Stroke d="M90 84l16 16M106 84l-16 16" color={paints.coral} />
    </>
  );
}

export function OfflineScene(): React.JSX.Element {
  return (
    <>
      <Circle cx={112} cy={54} r={18} fill={paints.yellow} />
      <Path
        d="M48 118a24 24 0 0 1-3-48 35 35 0 0 1 68-2 25 25 0 0 1 0 50z"
        fill={paints.paper}
      />
      <Stroke d="M57 82a32 32 0 0 1 44 0" width={6} />
      <Stroke d="M67 93a18 18 0 0 1 24 0" width={6} />
      <Circle cx={79} cy={104} r={5} fill={paints.brand} />
      <GlyphBadge glyph="cross" fill={paints.coral} />
    </>
  );
}

export function ErrorScene(): React.JSX.Element {
  return (
    <>
      <Path d="M73 34q2-6 7-6t7 6l26 86H47z" fill={paints.coral} />
      <Path
        d="M66.4 56h27.2l5.1 17H61.3zM56.4 89h47.2l5.1 17H51.3z"
        fill={paints.paper}
      />
      <Rect x={34} y={117} width={92} height={13} rx={6.5} fill={paints.ink} />
      <Stroke d="M42 58l-9-6M38 74H27M118 58l9-6" color={paints.accent} />
      <GlyphBadge glyph="alert" fill={paints.yellow} />
    </>
  );
}

export function SuccessScene(): React.JSX.Element {
  return (
    <>
      <Circle cx={80} cy={80} r={47} fill={paints.paper} />
      <Circle cx={80} cy={80} r={38} fill={paints.accent} />
      <Stroke d="M63 81l12 12 23-25" color={paints.onAccent} width={8} />
      <Sparkle x={128} y={40} scale={1.3} />
      <Sparkle x={32} y={118} fill={paints.sky} />
      <Stroke d="M30 46l7 6M123 121l6 7" color={paints.coral} />
      <Stroke d="M62 18l2 7M139 90l7 1" color={paints.ink} />
      <Stroke d="M18 82h.1M88 143h.1" color={paints.yellow} width={8} />
    </>
  );
}
