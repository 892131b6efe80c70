import { crestColors } from '@/theme';

function getColorIndex(teamId: string): number {
  const checksum = Array.from(teamId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return checksum % crestColors.length;
}

/** Derives a colour from `teamId`, and picks another if `opponentId` derives the same one. */
export function getCrestColor(teamId: string, opponentId?: string): string | undefined {
  const index = getColorIndex(teamId);
  const hasCollision = opponentId !== undefined && getColorIndex(opponentId) === index;
  return crestColors[hasCollision ? (index + 1) % crestColors.length : index];
}
