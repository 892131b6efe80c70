import { expect, type Page } from '@playwright/test';

const BUTTON_NAMES: Record<string, RegExp> = {
  h: /^Timeout Reef Sharks,/,
  a: /^Timeout Net Gains,/,
  E: /^(End set|Send result)$/,
  U: /^Undo:/,
};

const FIRST_SERVE_TEAMS: Record<string, string> = { S: 'Reef Sharks', s: 'Net Gains' };

/** Opens a match's console and waits until it can be scored. */
export async function openConsole(page: Page, matchId: string) {
  await page.goto(`/matches/${matchId}/console`);
  await expect(page.getByTestId('half-home')).toBeVisible();
}

/** Taps the console of Reef Sharks v Net Gains, one letter of the event notation at a time. */
export async function tapEvents(page: Page, notation: string) {
  for (const letter of notation) {
    if (letter === 'H' || letter === 'A') {
      await page.getByTestId(letter === 'H' ? 'half-home' : 'half-away').click();
    } else if (letter in FIRST_SERVE_TEAMS) {
      const changeServe = page.getByRole('button', { name: /^Change serve/ });
      const label = await changeServe.getAttribute('aria-label');
      if (label?.includes(`${FIRST_SERVE_TEAMS[letter]}`)) await changeServe.click();
    } else {
      await page.getByRole('button', { name: BUTTON_NAMES[letter] }).click();
    }
  }
}

/** Taps one half `count` times, at its position, which is quicker than locating it for each. */
export async function tapPoints(page: Page, side: 'home' | 'away', count: number) {
  const box = await page.getByTestId(`half-${side}`).boundingBox();
  if (!box) throw new Error(`half-${side} is not visible`);
  for (let tapCount = 0; tapCount < count; tapCount++) {
    await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  }
}

export async function expectConsoleScore(page: Page, home: number, away: number) {
  await expect(page.getByTestId('score-home')).toHaveText(String(home));
  await expect(page.getByTestId('score-away')).toHaveText(String(away));
}

export async function expectLiveScore(page: Page, home: number, away: number) {
  await expect(page.getByTestId('live-score-home')).toHaveText(String(home));
  await expect(page.getByTestId('live-score-away')).toHaveText(String(away));
}

/** Allows for the longest backoff delay, since a restored test connection raises no event. */
export async function expectSyncStatus(page: Page, text: string) {
  await expect(page.getByTestId('sync-indicator')).toHaveText(text, { timeout: 30_000 });
}
