import { useEffect, useState } from 'react';

import type { MatchRules, PointEvent, Side } from '@/api';
import { useDevice } from '@/device';
import { findTimeoutCountdown, getRemainingSeconds } from '@/scoring/rules/timeout-countdown';

const TICK_INTERVAL_MS = 250;

export interface RunningTimeout {
  side: Side;
  remainingSeconds: number;
}

/** Returns the timeout that is counting down, and plays a haptic when its time is up. */
export function useRunningTimeout(rules: MatchRules, events: PointEvent[]): RunningTimeout | null {
  const { playHaptic } = useDevice();
  const countdown = findTimeoutCountdown(rules, events);
  const endTimeMs = countdown?.endTimeMs;
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (endTimeMs === undefined) return;
    const wasRunning = Date.now() < endTimeMs;
    const timer = setInterval(() => {
      const tickTimeMs = Date.now();
      setNowMs(tickTimeMs);
      if (tickTimeMs < endTimeMs) return;
      clearInterval(timer);
      if (wasRunning) playHaptic('setPoint');
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endTimeMs, playHaptic]);

  if (!countdown) return null;
  // Before the first tick `nowMs` predates the timeout, which gives the full duration.
  const remainingSeconds = getRemainingSeconds(rules, countdown, nowMs);
  return remainingSeconds > 0 ? { side: countdown.side, remainingSeconds } : null;
}
