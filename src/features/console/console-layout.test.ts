import { computeConsoleLayout } from './console-layout';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

describe.each([
  [320, 568, { top: 20 }],
  [360, 640, { top: 24, bottom: 24 }],
  [390, 844, { top: 47, bottom: 34 }],
  [568, 320, {}],
  [844, 390, { left: 47, right: 47, bottom: 21 }],
  [834, 1194, { top: 24, bottom: 20 }],
  [1194, 834, { top: 24, bottom: 20 }],
])('in a %i × %i window', (width, height, insets) => {
  const layout = computeConsoleLayout(width, height, { ...NO_INSETS, ...insets });

  test('the halves fill at least 55% of the screen', () => {
    const halvesArea = 2 * layout.halfWidth * layout.halfHeight;

    expect(halvesArea / (width * height)).toBeGreaterThanOrEqual(0.55);
  });

  test('controls and prompts are at least 72 high', () => {
    expect(Math.min(layout.controlHeight, layout.statusHeight)).toBeGreaterThanOrEqual(72);
  });
});
