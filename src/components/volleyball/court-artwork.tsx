import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { Surface } from '@/api';
import { colors, courtColors, radii, useLayout } from '@/theme';

import { BallShape } from './mark';

const FRAMINGS = {
  full: { viewBox: '-60 -40 920 640', preserveAspectRatio: 'xMidYMid meet' },
  hero: { viewBox: '0 40 800 470', preserveAspectRatio: 'xMidYMid meet' },
  banner: { viewBox: '0 84 830 350', preserveAspectRatio: 'xMaxYMid meet' },
};

const SHADOW_OPACITY = 0.18;

type CourtArtworkProps = {
  surface: Surface;
  height?: number;
  /** `full` shows the whole court, `hero` crops it slightly, and `banner` leaves the left free. */
  framing?: keyof typeof FRAMINGS;
  /** Padding moves the court and keeps the surround colour, for a status bar. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the artwork. */
  children?: ReactNode;
};

export function CourtArtwork({
  surface,
  height,
  framing = 'full',
  style,
  children,
}: CourtArtworkProps) {
  const { surround, court, lines } = courtColors[surface];
  return (
    <View style={[styles.frame, { height, backgroundColor: surround }, style]}>
      <Svg aria-hidden width="100%" height="100%" {...FRAMINGS[framing]}>
        <Path d="M50 242 731 21 751 317 71 539Z" fill={court} stroke={lines} strokeWidth={8} />
        {surface === 'indoor' && (
          <Path d="M277 168 298 465 M504 95 524 391" stroke={lines} strokeWidth={5} />
        )}
        <G fill={colors.consoleBackground} opacity={SHADOW_OPACITY}>
          <Path d="M388 98 468 95 493 458 413 461Z" />
          <Ellipse rx={32} ry={22} transform="translate(590 245) rotate(-30)" />
        </G>
        <Path d="M388 98 413 461" stroke={colors.white} strokeWidth={11} />
        <Circle cx={388} cy={98} r={14} fill={colors.onAccent} />
        <Circle cx={413} cy={461} r={14} fill={colors.onAccent} />
        <G transform="translate(560 155) scale(0.64)">
          <BallShape color={colors.white} />
        </G>
      </Svg>
      {children ? <View style={StyleSheet.absoluteFill}>{children}</View> : null}
    </View>
  );
}

const SHORT_WINDOW_HEIGHT = 700;

/** The artwork of an empty state. */
export function CourtIllustration({ surface = 'sand' }: { surface?: Surface }) {
  const height = useLayout().height < SHORT_WINDOW_HEIGHT ? 104 : 150;
  return (
    <CourtArtwork
      surface={surface}
      height={height}
      style={[styles.illustration, { width: height * 1.53 }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  illustration: { borderRadius: radii.sheet },
});
