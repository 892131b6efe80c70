import { formatRallies, INDOOR_RULES, parseEvents } from '@dev/cases/event-notation';

import { getRallyWinners } from './match-state';
import { replayEvents } from './replay';

function replay(notation: string) {
  return replayEvents(INDOOR_RULES, parseEvents(notation));
}

test('a gap in seq is refused', () => {
  const events = parseEvents('HAH').filter((event) => event.seq !== 2);

  expect(replayEvents(INDOOR_RULES, events).invalidSeq).toBe(3);
});

test('an undo of anything but the latest event is refused', () => {
  const events = parseEvents('HAU').map((event) =>
    event.type === 'undo' ? { ...event, targetSeq: 1 } : event,
  );

  expect(replayEvents(INDOOR_RULES, events).invalidSeq).toBe(3);
});

test('a refused log gives the state before the invalid event', () => {
  expect(replay('HHEA').state.currentSet).toEqual({ home: 2, away: 0 });
});

test('rally winners leave out timeouts and undone points', () => {
  expect(getRallyWinners(replay('HhAAUH').state)).toEqual(['home', 'away', 'home']);
});

test('rally winners cover the current set only', () => {
  expect(getRallyWinners(replay(`${formatRallies(25, 3)}EA`).state)).toEqual(['away']);
});
