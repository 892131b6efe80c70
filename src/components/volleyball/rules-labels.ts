import type { MatchRules } from '@/api';
import { translate } from '@/i18n';

/** "One set to 21" or "Best of 3, sets to 21". */
export function describeSets({ bestOf, setPoints }: MatchRules): string {
  return translate('labels.setFormat', { count: bestOf, setPoints });
}
