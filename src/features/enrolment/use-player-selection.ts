import { useState } from 'react';

import type { Enrolment, Team } from '@/api';

/**
 * Starts from the enrolled players, or from as many members as the tournament allows. Only the
 * captain's own choices are stored, so the selection follows a roster that changes meanwhile.
 */
export function usePlayerSelection(
  team: Team,
  enrolment: Enrolment | undefined,
  rosterMax: number,
) {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const rosterIds = team.members.map(({ id }) => id);
  const defaultIds =
    enrolment?.players?.map(({ memberId }) => memberId) ?? rosterIds.slice(0, rosterMax);

  return {
    memberIds: rosterIds.filter((id) => choices[id] ?? defaultIds.includes(id)),
    isChanged: rosterIds.some((id) => id in choices && choices[id] !== defaultIds.includes(id)),
    setSelected: (memberId: string, isSelected: boolean) =>
      setChoices((previousChoices) => ({ ...previousChoices, [memberId]: isSelected })),
  };
}

export type PlayerSelection = ReturnType<typeof usePlayerSelection>;
