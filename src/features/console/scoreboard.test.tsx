import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { formatRallies } from '@dev/cases/event-notation';
import { BEACH_RULES } from '@dev/testing';
import {
  AWAY_HALF,
  getShownScore,
  HOME_HALF,
  pressButtons,
  renderScoreboard,
} from '@dev/testing/scoring/render-console';

const BEACH_MATCH = { discipline: 'beach2', rules: BEACH_RULES } as const;

describe('points', () => {
  test('each of several quick taps is a point', async () => {
    await renderScoreboard();

    await pressButtons(HOME_HALF, HOME_HALF, AWAY_HALF);

    expect(getShownScore()).toBe('2–1');
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('the winner of the last rally serves', async () => {
    await renderScoreboard('HA');

    expect(within(screen.getByTestId('half-away')).getByText('Serving')).toBeOnTheScreen();
  });

  test('one tap at 0–0 changes the first serve', async () => {
    await renderScoreboard();

    await pressButtons('Change serve: Net Gains to serve first');

    expect(within(screen.getByTestId('half-away')).getByText('Serving')).toBeOnTheScreen();
  });

  test('Undo names the event that it removes', async () => {
    await renderScoreboard('HA');

    await pressButtons('Undo: Point Net Gains');

    expect(getShownScore()).toBe('1–0');
  });

  test('the new score is announced to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderScoreboard(formatRallies(23, 20));

    await pressButtons(HOME_HALF);

    expect(announce).toHaveBeenLastCalledWith(
      'Reef Sharks 24, Net Gains 20 · Set point, Reef Sharks',
    );
  });

  test('a point, a set point and an undo each have their own haptic', async () => {
    const { adapters } = await renderScoreboard(formatRallies(22, 20));

    await pressButtons(HOME_HALF, HOME_HALF, /^Undo/);

    expect(jest.mocked(adapters.playHaptic).mock.calls).toEqual([
      ['point'],
      ['setPoint'],
      ['undo'],
    ]);
  });
});

describe('the end of a set', () => {
  test('End set is not offered before the set is won', async () => {
    await renderScoreboard(formatRallies(25, 25));

    expect(screen.queryByRole('button', { name: 'End set' })).toBeNull();
  });

  test('the winning point locks both halves', async () => {
    await renderScoreboard(formatRallies(24, 23));

    await pressButtons(HOME_HALF, HOME_HALF, AWAY_HALF);

    expect(getShownScore()).toBe('25–23');
    expect(screen.getByText('Set won')).toBeOnTheScreen();
  });

  test('Undo after End set reopens the set as won', async () => {
    await renderScoreboard(formatRallies(25, 23));
    await pressButtons('End set');

    await pressButtons('Undo: End of set');

    expect(getShownScore()).toBe('25–23');
  });

  test('a set point that would win the match reads Match point', async () => {
    await renderScoreboard(`${formatRallies(25, 20)}E${formatRallies(24, 20)}`);

    expect(screen.getByLabelText('Match point, Reef Sharks')).toBeOnTheScreen();
  });
});

describe('timeouts', () => {
  const AWAY_TIMEOUT = /^Timeout Net Gains/;

  test('a timeout starts a countdown', async () => {
    await renderScoreboard('H');

    await pressButtons(AWAY_TIMEOUT);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Timeout Net Gains, 30 seconds left');
  });

  test('a point ends the countdown', async () => {
    await renderScoreboard('H');
    await pressButtons(AWAY_TIMEOUT);

    await pressButtons(HOME_HALF);

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('the countdown ends by itself', async () => {
    await renderScoreboard('H');
    jest.useFakeTimers();
    await pressButtons(AWAY_TIMEOUT);

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    jest.useRealTimers();

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('a team with no timeout left has its button disabled', async () => {
    await renderScoreboard('aHaH');

    expect(screen.getByRole('button', { name: 'Timeout Net Gains, None left' })).toBeDisabled();
  });
});

describe('a side switch', () => {
  test('does not swap the halves by itself', async () => {
    await renderScoreboard(formatRallies(3, 3), BEACH_MATCH);

    await pressButtons(HOME_HALF, HOME_HALF);

    expect(screen.getByRole('button', { name: 'Switch sides' })).toBeOnTheScreen();
    expect(getShownScore()).toBe('5–3');
  });

  test('at 4–3 moves name, score, tap area and timeout button together', async () => {
    await renderScoreboard(formatRallies(3, 3), BEACH_MATCH);
    await pressButtons(HOME_HALF);

    await pressButtons('Switch sides');

    const buttons = screen.getAllByRole('button', { name: /^(Point|Timeout) (Reef|Net).*,/ });
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Point Net Gains, 3 points, 0 sets won',
      'Point Reef Sharks, 4 points, 0 sets won, Serving',
      'Timeout Net Gains, 1 left',
      'Timeout Reef Sharks, 1 left',
    ]);
  });

  test('is not prompted again after an undo and a new tap', async () => {
    await renderScoreboard(formatRallies(3, 3), BEACH_MATCH);
    await pressButtons(HOME_HALF, 'Keep the sides as they are');

    await pressButtons(/^Undo/, AWAY_HALF);

    expect(screen.queryByRole('button', { name: 'Switch sides' })).toBeNull();
  });
});

test('the screen stays awake until the console closes', async () => {
  const { adapters } = await renderScoreboard();
  expect(adapters.keepAwake.activate).toHaveBeenCalledTimes(1);

  screen.unmount();

  expect(adapters.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
