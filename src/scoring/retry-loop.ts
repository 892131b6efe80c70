import { computeBackoffMs } from '@/api';

export type Task = () => Promise<void>;

export interface RetryLoop {
  /** Starts now, without waiting for a scheduled retry. Does nothing while a task is running. */
  wake(): void;
  /** Like `wake`, and returns to the shortest backoff delay. */
  restart(): void;
  stop(): void;
}

/** Runs tasks one at a time until `selectTask` returns null, and backs off when one rejects. */
export function createRetryLoop(selectTask: () => Task | null): RetryLoop {
  let isRunning = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTasks() {
    isRunning = true;
    clearTimeout(retryTimer);
    try {
      for (let task = selectTask(); task && !isStopped; task = selectTask()) {
        await task();
        failureCount = 0;
      }
    } catch {
      if (!isStopped) retryTimer = setTimeout(wake, computeBackoffMs(failureCount));
      failureCount += 1;
    } finally {
      isRunning = false;
    }
  }

  function wake() {
    if (!isRunning) void runTasks();
  }

  function restart() {
    failureCount = 0;
    wake();
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { wake, restart, stop };
}
