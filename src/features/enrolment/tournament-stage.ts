import type { Tournament } from '@/api';

/** Teams can be added, approved and removed only until the schedule exists. */
export function isBeforeSchedule({ status }: Tournament): boolean {
  return status === 'draft' || status === 'open';
}
