import { useWindowDimensions } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 } as const;

export const radii = { tag: 7, inner: 10, control: 14, card: 18, sheet: 26, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 54,
  contentMaxWidth: 680,
  wideContentMaxWidth: 1400,
  sheetMaxWidth: 560,
} as const;

/** Animation durations in milliseconds. */
export const durations = { normal: 220 } as const;

const breakpoints = { compact: 360, tablet: 700, wide: 1000 } as const;
const SHORT_WINDOW_HEIGHT = 500;

/** Classifies the window, so split-screen and rotation are covered as well as the device size. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isCompact: width < breakpoints.compact,
    isTablet: width >= breakpoints.tablet,
    isWide: width >= breakpoints.wide,
    /** A phone in landscape, where the keyboard takes over half of the height. */
    isShort: height < SHORT_WINDOW_HEIGHT,
  };
}

/** Returns how many phone-width cards fit side by side. */
export function useCardColumnCount(): number {
  const { isTablet, isWide } = useLayout();
  if (isWide) return 3;
  return isTablet ? 2 : 1;
}
