import type { Match } from '@/api';
import { translate } from '@/i18n';
import { useAccount } from '@/session';

/** `scorerLabel` is "Sara Bellini scores", "you score" or "no scorer". */
export function useScorerLabel({ scorer }: Match) {
  const userId = useAccount()?.id;
  if (!scorer) return { isOwnMatch: false, scorerLabel: translate('dashboard.court.noScorer') };
  const isOwnMatch = scorer.id === userId;
  const key = isOwnMatch ? 'scoredByYou' : 'scoredBy';
  return {
    isOwnMatch,
    scorerLabel: translate(`dashboard.court.${key}`, { name: scorer.displayName }),
  };
}
