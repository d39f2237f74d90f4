import React from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Coin, GlyphBadge, paints, Person, Sparkle, Stroke } from './shapes';

export function CardScene(): React.JSX.Element {
  return (
    <>
      <Rect
        x={30}
        y={40}
        width={104}
        height={68}
        rx={11}
        fill={paints.yellow}
        transform="rotate(-10 80 80)"
      />
      <Rect x={22} y={48} width={116} height={74} rx={11} fill={paints.ink} />
      <Path
        d="M33 48h94a11 11 0 0 1 11 11H22a11 11 0 0 1 11-11zM22 58h23.2a11.6 9 0 0 1-23.2 0zM68.4 58h23.2a11.6 9 0 0 1-23.2 0zM114.8 58H138a11.6 9 0 0 1-23.2 0z"
        fill={paints.accent}
      />
      <Path
        d="M45.2 48h23.2v10a11.6 9 0 0 1-23.2 0zM91.6 48h23.2v10a11.6 9 0 0 1-23.2 0z"
        fill={paints.paper}
      />
      <Rect x={33} y={76} width={34} height={35} rx={8} fill={paints.mint} />
      <Person x={50} y={111} scale={0.88} fill={paints.coral} />
      <Stroke d="M77 83h44" color={paints.paper} />
      <Stroke d="M77 94h26M77 104h16" color={paints.onBrandMuted} width={4} />
      <GlyphBadge glyph="check" />
    </>
  );
}

export function RestrictedAreaScene(): React.JSX.Element {
  return (
    <>
      <Stroke d="M59 72V54a21 21 0 0 1 42 0v18" color={paints.ink} width={11} />
      <Rect x={38} y={66} width={84} height={64} rx={13} fill={paints.paper} />
      <Circle cx={80} cy={98} r={23} fill={paints.mint} />
      <Person x={80} y={113} scale={0.95} fill={paints.leaf} />
      <Stroke
        d="M124 117l21 21M137 130l-5 5M145 138l-5 5"
        color={paints.yellow}
        width={6}
      />
      <Circle cx={119} cy={112} r={15} fill={paints.yellow} />
      <Circle cx={117} cy={110} r={5} fill={paints.brand} />
      <Sparkle x={126} y={48} />
      <Sparkle x={32} y={52} scale={0.65} fill={paints.accent} />
    </>
  );
}

export function AppointmentsScene(): React.JSX.Element {
  return (
    <>
      <Rect x={30} y={38} width={100} height={91} rx={12} fill={paints.paper} />
      <Path
        d="M42 37h76a12 12 0 0 1 12 12v14H30V49a12 12 0 0 1 12-12z"
        fill={paints.ink}
      />
      <Stroke d="M55 31v12M105 31v12" color={paints.yellow} width={8} />
      {[75, 99].flatMap(y =>
        [45, 71, 97].map(x => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={18}
            height={16}
            rx={5}
            fill={paints.rule}
          />
        )),
      )}
      <Rect x={71} y={75} width={18} height={16} rx={5} fill={paints.accent} />
      <GlyphBadge glyph="plus" />
    </>
  );
}

export function DeclarationsScene(): React.JSX.Element {
  return (
    <>
      <Rect
        x={36}
        y={32}
        width={76}
        height={98}
        rx={10}
        fill={paints.ink}
        transform="rotate(-9 80 80)"
      />
      <Path
        d="M54 28h46l22 22v72a10 10 0 0 1-10 10H54a10 10 0 0 1-10-10V38a10 10 0 0 1 10-10z"
        fill={paints.paper}
      />
      <Path d="M100 28l22 22h-15a7 7 0 0 1-7-7z" fill={paints.accent} />
      <Stroke d="M58 48h28" color={paints.brand} width={6} />
      <Stroke d="M58 65h50M58 77h50M58 89h30" />
      <Stroke
        d="M57 116q7-17 10-11t-1 11q5-9 9-5t12-1"
        color={paints.sky}
        width={3}
      />
      <Path
        d="M108 120l-7 27 11-4 6 9 4-28zM130 120l10 25-11-2-6 9-5-28z"
        fill={paints.coral}
      />
      <Circle cx={119} cy={112} r={19} fill={paints.yellow} />
      <Stroke d="M111 113l6 5 10-11" color={paints.brand} width={4} />
    </>
  );
}

export function FeesScene(): React.JSX.Element {
  return (
    <>
      <Path
        d="M52 32h56a10 10 0 0 1 10 10v92l-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7V42a10 10 0 0 1 10-10z"
        fill={paints.paper}
      />
      <Path
        d="M52 28h56a10 10 0 0 1 10 10v13H42V38a10 10 0 0 1 10-10z"
        fill={paints.ink}
      />
      <Stroke d="M56 40h22" color={paints.paper} width={4} />
      <Stroke d="M56 65h28M56 78h20" />
      <Stroke d="M96 65h8M92 78h12" color={paints.accent} />
      <Path
        d="M54 92h4v22h-4zM61 92h2v22h-2zM66 92h6v22h-6zM75 92h2v22h-2zM80 92h4v22h-4zM87 92h2v22h-2zM92 92h6v22h-6zM101 92h3v22h-3z"
        fill={paints.brand}
      />
      <Coin x={128} y={119} />
      <Sparkle x={26} y={72} scale={0.7} fill={paints.accent} />
    </>
  );
}

export function StatementScene(): React.JSX.Element {
  return (
    <>
      <Rect x={36} y={33} width={88} height={102} rx={12} fill={paints.ink} />
      <Rect x={43} y={41} width={74} height={87} rx={7} fill={paints.paper} />
      <Rect x={62} y={26} width={36} height={20} rx={7} fill={paints.yellow} />
      <Stroke
        d="M56 63h.1M56 95h.1M56 111h.1"
        color={paints.accent}
        width={10}
      />
      <Stroke d="M56 79h.1" color={paints.coral} width={10} />
      <Stroke d="M69 63h36M69 79h26M69 95h34M69 111h22" />
      <Coin x={128} y={119} />
    </>
  );
}

export function DependentsScene(): React.JSX.Element {
  return (
    <>
      <Path
        d="M80 54L66 40a9 9 0 0 1 14-12 9 9 0 0 1 14 12z"
        fill={paints.coral}
      />
      <Person x={50} y={122} scale={2} fill={paints.ink} />
      <Person x={110} y={122} scale={1.9} fill={paints.sky} />
      <Person x={80} y={132} scale={1.4} fill={paints.yellow} />
      <GlyphBadge glyph="plus" />
    </>
  );
}

export function NotificationsScene(): React.JSX.Element {
  return (
    <>
      <Circle cx={80} cy={120} r={13} fill={paints.ink} />
      <Circle cx={80} cy={35} r={7} fill={paints.ink} />
      <Path
        d="M80 37c20 0 32 15 32 34 0 16 2 23 8 33H40c6-10 8-17 8-33 0-19 12-34 32-34z"
        fill={paints.yellow}
      />
      <Rect
        x={34}
        y={102}
        width={92}
        height={15}
        rx={7.5}
        fill={paints.paper}
      />
      <Stroke d="M60 72q0-16 11-21" color={paints.paper} />
      <Stroke d="M26 74q-1-16 9-28M134 78q1-8-1-14" color={paints.accent} />
      <Circle cx={111} cy={48} r={14} fill={paints.coral} />
      <Circle cx={111} cy={48} r={5} fill={paints.paper} />
    </>
  );
}
