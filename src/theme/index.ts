export { colors, courtColors, crestColors, toneColors, type ColorName, type Tone } from './colors';
export { fontAssets } from './fonts';
export { durations, radii, sizes, spacing, useCardColumnCount, useLayout } from './layout';
export { fontFamilies, typography, type TextVariant } from './typography';
