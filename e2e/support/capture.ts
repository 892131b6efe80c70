import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import {
  PHONE_VIEWPORT,
  ROOT_DIRECTORY,
  SMALL_PHONE_VIEWPORT,
  TABLET_LANDSCAPE_VIEWPORT,
  TABLET_PORTRAIT_VIEWPORT,
} from './environment';
import { runWithLargeText } from './large-text';

/** `phone` is last, so that its layout has settled when the large-text variant reads font sizes. */
const VIEWPORTS = {
  small: SMALL_PHONE_VIEWPORT,
  tablet: TABLET_PORTRAIT_VIEWPORT,
  'tablet-landscape': TABLET_LANDSCAPE_VIEWPORT,
  phone: PHONE_VIEWPORT,
};

/** The axe rules that mean the same on a phone; the rest concern HTML document structure. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=menuitem]';

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 200)}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        const size = Math.round(Math.min(width, height));
        const name = element.ariaLabel ?? element.textContent;
        return size > 0 && size < minSize ? [`target-size: "${name}" is ${width}x${height}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}

/** Waits until two consecutive frames are equal, since lists lay out again after a resize. */
async function takeStableScreenshot(page: Page, filePath: string) {
  let previous = await page.screenshot();
  for (let attempt = 0; attempt < 5; attempt++) {
    const current = await page.screenshot({ path: filePath });
    if (current.equals(previous)) return;
    previous = current;
  }
}

/**
 * Writes the current state to `screenshots/<name>.<variant>.png` at each size and with large text,
 * and reports missing roles and labels, low contrast and small targets. `name` is
 * `<feature>/<state>`. Set `hasFontScaling` to false for a screen that disables font scaling,
 * which the browser cannot detect.
 */
export async function captureScreen(page: Page, name: string, { hasFontScaling = true } = {}) {
  const getFilePath = (variant: string) =>
    path.join(ROOT_DIRECTORY, `screenshots/${name}.${variant}.png`);
  const originalViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await takeStableScreenshot(page, getFilePath(viewportName));
  }
  if (hasFontScaling) {
    await runWithLargeText(page, () => takeStableScreenshot(page, getFilePath('large-text')));
  }
  await page.setViewportSize(originalViewport);
  const violations = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
  expect.soft(violations, `accessibility of ${name}`).toEqual([]);
}
