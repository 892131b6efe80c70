import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/theme';

const PANEL_SEAMS = 'M0 0 Q-12 -25 3 -49.9 M22 6.7 Q7 -19 26 -42.7';
const PANEL_ANGLES = [0, 120, 240];

type BallColors = { color?: string; seamColor?: string };

/** The ball as SVG elements, with a radius of 50 around the origin. */
export function BallShape({ color = colors.accent, seamColor = colors.onAccent }: BallColors) {
  return (
    <G>
      <Circle r={50} fill={color} />
      {PANEL_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={PANEL_SEAMS}
          transform={`rotate(${angle})`}
          fill="none"
          stroke={seamColor}
          strokeWidth={5}
        />
      ))}
    </G>
  );
}

/** The Sideout ball, which is also the serve indicator. Decorative. */
export const Mark = memo(function Mark({ size, ...ballColors }: BallColors & { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <BallShape {...ballColors} />
    </Svg>
  );
});
