import type { EventType, MatchRules, PointEvent } from '@/api';

export const INDOOR_RULES: MatchRules = {
  bestOf: 3,
  setPoints: 25,
  decidingSetPoints: 15,
  timeoutsPerSet: 2,
  timeoutSeconds: 30,
};

export const EVENT_TIME = '2027-06-12T09:00:00.000Z';

const EVENT_TYPES: Record<string, EventType> = {
  H: 'point_home',
  A: 'point_away',
  h: 'timeout_home',
  a: 'timeout_away',
  S: 'first_serve_home',
  s: 'first_serve_away',
  E: 'set_end',
  U: 'undo',
};

export function parseEventType(letter: string): EventType {
  const type = EVENT_TYPES[letter];
  if (!type) throw new Error(`Unknown event letter "${letter}"`);
  return type;
}

/** Builds a log from one letter per event. `U` targets the latest event that is not yet undone. */
export function parseEvents(
  notation: string,
  createId = (seq: number) => `event-${seq}`,
): PointEvent[] {
  const undoableSeqs: number[] = [];
  return [...notation].map((letter, index) => {
    const seq = index + 1;
    const event = { id: createId(seq), seq, type: parseEventType(letter), deviceTime: EVENT_TIME };
    if (event.type === 'undo') return { ...event, targetSeq: undoableSeqs.pop() };
    undoableSeqs.push(seq);
    return event;
  });
}

/** Returns the notation of rallies that reach `home`–`away` without ending the set earlier. */
export function formatRallies(home: number, away: number): string {
  const tiedPoints = Math.min(home, away);
  return 'HA'.repeat(tiedPoints) + 'H'.repeat(home - tiedPoints) + 'A'.repeat(away - tiedPoints);
}
