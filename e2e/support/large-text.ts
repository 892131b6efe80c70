import type { Page } from '@playwright/test';

const FONT_SCALE = 1.3;
/** react-native-web sets `dir` on a root Text, and renders a nested one as a span. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

/**
 * Runs `action` while text is enlarged as a phone's text size setting enlarges it. Browser zoom
 * would not do, because it scales boxes and icons too.
 */
export async function runWithLargeText(page: Page, action: () => Promise<void>) {
  const animations = await page.evaluateHandle(
    ({ selector, fontScale }) => {
      const scaleLength = (length: string) =>
        length.endsWith('px') ? `${parseFloat(length) * fontScale}px` : length;
      const scaledTexts = Array.from(document.querySelectorAll(selector))
        .map((element) => ({ element, style: getComputedStyle(element) }))
        .filter(({ style }) => !/ionicons/i.test(style.fontFamily))
        .map(({ element, style }) => ({
          element,
          fontSize: scaleLength(style.fontSize),
          lineHeight: scaleLength(style.lineHeight),
        }));
      // An animation overrides an element's style without changing what React wrote there.
      return scaledTexts.map(({ element, ...style }) =>
        element.animate(style, { fill: 'forwards' }),
      );
    },
    { selector: TEXT_SELECTOR, fontScale: FONT_SCALE },
  );
  await action();
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
