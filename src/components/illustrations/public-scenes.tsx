import React from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { GlyphBadge, paints, Sparkle, Stroke } from './shapes';

export function NewsScene(): React.JSX.Element {
  return (
    <>
      <Rect
        x={100}
        y={58}
        width={34}
        height={68}
        rx={10}
        fill={paints.accent}
      />
      <Rect x={28} y={38} width={92} height={88} rx={11} fill={paints.paper} />
      <Path
        d="M39 36h70a11 11 0 0 1 11 11v12H28V47a11 11 0 0 1 11-11z"
        fill={paints.ink}
      />
      <Stroke d="M42 48h40" color={paints.paper} />
      <Rect x={39} y={69} width={36} height={30} rx={6} fill={paints.sky} />
      <Circle cx={65} cy={78} r={4.5} fill={paints.yellow} />
      <Path d="M39 93l12-12 20 18H45a6 6 0 0 1-6-6z" fill={paints.brand} />
      <Stroke d="M85 72h22M85 84h22M85 96h14M42 112h65" />
      <Sparkle x={134} y={42} />
    </>
  );
}

export function BenefitsScene(): React.JSX.Element {
  return (
    <>
      <Rect
        x={84}
        y={62}
        width={50}
        height={62}
        rx={9}
        fill={paints.coral}
        transform="rotate(10 109 93)"
      />
      <Path
        d="M42 54h60q7 0 8 7l5 59q1 10-9 10H38q-10 0-9-10l5-59q1-7 8-7z"
        fill={paints.paper}
      />
      <Stroke d="M56 64V47a16 16 0 0 1 32 0v17" color={paints.ink} width={6} />
      <Circle cx={72} cy={99} r={22} fill={paints.accent} />
      <Stroke d="M81 89l-18 20" color={paints.onAccent} width={4} />
      <Stroke d="M64 91h.1M80 107h.1" color={paints.onAccent} width={8} />
      <Sparkle x={119} y={42} scale={1.2} />
      <Sparkle x={30} y={42} scale={0.6} fill={paints.sky} />
    </>
  );
}

export function TourScene(): React.JSX.Element {
  return (
    <>
      <Path
        d="M24 44q0-7 7-5 49 13 98 0 7-2 7 5v60q0 6-7 8-49 11-98 0-7-2-7-8z"
        fill={paints.paper}
      />
      <Path d="M31 47q49 12 98 0v58q-49 11-98 0z" fill={paints.sky} />
      <Circle cx={110} cy={67} r={8} fill={paints.yellow} />
      <Path d="M70 110q26-36 59-20v15q-29 6-59 5z" fill={paints.accent} />
      <Path d="M31 92l21-20q4-4 8 0l39 38q-34 3-68-5z" fill={paints.brand} />
      <Stroke
        d="M28 123q18 10 48 11M69 126l9 8-9 8M94 133q24-2 38-10"
        color={paints.ink}
      />
    </>
  );
}

export function MapScene(): React.JSX.Element {
  return (
    <>
      <Path
        d="M26 64l36-10 36 10 36-10v66l-36 10-36-10-36 10z"
        fill={paints.paper}
        stroke={paints.paper}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M62 53l36 10v68l-36-10z" fill={paints.rule} />
      <Path d="M104 100l28-10v28l-28 8z" fill={paints.accent} />
      <Path d="M29 67l26-7v20l-26 9z" fill={paints.sky} />
      <Stroke
        d="M36 116h.1M45 109h.1M56 106h.1M67 107h.1M77 104h.1"
        color={paints.brand}
      />
      <Path
        d="M86 98C72 82 62 68 62 52a24 24 0 0 1 48 0c0 16-10 30-24 46z"
        fill={paints.coral}
      />
      <Circle cx={86} cy={52} r={9} fill={paints.paper} />
    </>
  );
}

export function MailScene(): React.JSX.Element {
  return (
    <>
      <Path d="M30 72l50-34 50 34-50 32z" fill={paints.ink} />
      <Rect x={43} y={36} width={74} height={70} rx={8} fill={paints.paper} />
      <Stroke
        d="M59 56h.1M73 56h.1M87 56h.1M101 56h.1"
        color={paints.accent}
        width={9}
      />
      <Stroke d="M60 72h40" />
      <Path
        d="M30 72l50 30 50-30v46a10 10 0 0 1-10 10H40a10 10 0 0 1-10-10z"
        fill={paints.yellow}
      />
      <Stroke d="M40 119l21-15M120 119l-21-15" color={paints.paper} width={3} />
      <GlyphBadge glyph="check" />
    </>
  );
}

export function PrivacyScene(): React.JSX.Element {
  return (
    <>
      <Path
        d="M80 25q22 14 46 15v38c0 30-20 48-46 59-26-11-46-29-46-59V40q24-1 46-15z"
        fill={paints.ink}
      />
      <Path
        d="M80 36q18 10 37 12v30c0 24-15 39-37 49-22-10-37-25-37-49V48q19-2 37-12z"
        fill={paints.paper}
      />
      <Stroke d="M70 76v-8a10 10 0 0 1 20 0v8" color={paints.brand} />
      <Rect x={61} y={73} width={38} height={30} rx={7} fill={paints.yellow} />
      <Stroke d="M80 85v7" color={paints.brand} />
      <GlyphBadge glyph="check" />
    </>
  );
}
