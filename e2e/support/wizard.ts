import { expect, type Page } from '@playwright/test';

import { pressButton } from './interactions';

/** Fills in the wizard's first step, for one day: the 15th of next month. */
export async function fillBasics(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await pressButton(page, /^Dates/);
  await pressButton(page, 'Next month');
  await pressButton(page, /^15 /);
  await pressButton(page, 'Done');
}

/** Presses Next until the wizard shows `step`, which counts from 1. */
export async function advanceToStep(page: Page, step: number) {
  const progress = page.getByRole('progressbar', { name: /^Step/ });
  const currentStep = Number(await progress.getAttribute('aria-valuenow'));
  for (let nextStep = currentStep + 1; nextStep <= step; nextStep++) {
    await pressButton(page, 'Next');
    await expect(progress).toHaveAccessibleName(`Step ${nextStep} of 5`);
  }
}

/** Fills in the "Add a venue" sheet from the courts step, with a position in Rimini. */
export async function fillNewVenue(page: Page, name: string) {
  await pressButton(page, 'Add a venue');
  await page.getByRole('textbox', { name: 'Venue name' }).fill(name);
  await page.getByRole('textbox', { name: 'Address' }).fill('Lungomare Tintori 30');
  await page.getByRole('textbox', { name: 'City' }).fill('rimini');
  await page
    .getByRole('button', { name: /^Rimini/ })
    .first()
    .click();
}

/** Takes a new draft to the last step, with the default rules and a new two-court venue. */
export async function fillWizard(page: Page, name: string) {
  await fillBasics(page, name);
  await advanceToStep(page, 4);
  await fillNewVenue(page, 'Bagno 26');
  await pressButton(page, 'Add venue');
  await expect(page.getByText('2 courts picked')).toBeVisible();
  await advanceToStep(page, 5);
}
