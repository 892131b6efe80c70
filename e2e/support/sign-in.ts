import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './users';

export function createEmail(): string {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestSignInCode(page: Page, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

/** Signs in from the sign-in screen, with the code that the dev inbox receives. */
export async function signIn(page: Page, email: string) {
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(await readSignInCode(email));
}

/** Fills in and saves the first profile form. */
export async function completeProfile(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await page.getByRole('button', { name: /^Birth date/ }).click();
  const picker = page.getByRole('dialog');
  await picker.getByText('2000', { exact: true }).click();
  await picker.getByText(/^Apr/).click();
  await picker.getByText('18', { exact: true }).click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('button', { name: 'Let’s play' }).click();
}
