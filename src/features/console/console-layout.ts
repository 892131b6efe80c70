import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

const MIN_CONTROL_HEIGHT = 72;
const MIN_STACKED_HEIGHT = 520;
const CENTER_PANEL_WIDTH = 220;

/** The average glyph width of the condensed typeface, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.5;

export type ConsoleLayout = ReturnType<typeof computeConsoleLayout>;

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the largest font size, up to `maximumSize`, at which `glyphCount` glyphs fit `width`. */
export function fitFontSize(glyphCount: number, width: number, maximumSize: number): number {
  return Math.floor(Math.min(maximumSize, width / (glyphCount * GLYPH_WIDTH_RATIO)));
}

/**
 * Sizes every part from the window alone, so nothing moves as the score changes. A phone on its
 * side has no height to stack the parts, and puts them in a panel between the halves.
 */
export function computeConsoleLayout(width: number, height: number, insets: EdgeInsets) {
  const hasCenterPanel = width > height && height < MIN_STACKED_HEIGHT;
  const gap = height < 700 ? 4 : 8;
  const padding = {
    paddingTop: insets.top + gap,
    paddingBottom: Math.max(insets.bottom, gap),
    paddingLeft: Math.max(insets.left, gap),
    paddingRight: Math.max(insets.right, gap),
  };
  const innerWidth = width - padding.paddingLeft - padding.paddingRight;
  const innerHeight = height - padding.paddingTop - padding.paddingBottom;
  const statusHeight = Math.round(clamp(innerHeight * 0.1, MIN_CONTROL_HEIGHT, 112));
  const controlHeight = Math.round(clamp(innerHeight * 0.115, MIN_CONTROL_HEIGHT, 132));
  const stackedHeight = sizes.touchTarget + statusHeight + controlHeight + 3 * gap;

  return {
    hasCenterPanel,
    gap,
    padding,
    statusHeight,
    controlHeight,
    panelWidth: hasCenterPanel ? CENTER_PANEL_WIDTH : innerWidth,
    halfWidth: (innerWidth - gap - (hasCenterPanel ? CENTER_PANEL_WIDTH + gap : 0)) / 2,
    halfHeight: innerHeight - (hasCenterPanel ? 0 : stackedHeight),
    /** Multiplies the phone's type sizes on a tablet. */
    typeScale: Math.min(width, height) >= 700 ? 1.4 : 1,
  };
}

export function useConsoleLayout(): ConsoleLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return useMemo(() => computeConsoleLayout(width, height, insets), [width, height, insets]);
}
