import type { Match, SetScore } from '@/api';
import { ResultEntrySheet } from '@/components/results';
import { showToast } from '@/components/ui';
import { translate } from '@/i18n';

interface FinalScoreSheetProps {
  match: Match;
  initialScores: SetScore[];
  onClose: () => void;
}

export function FinalScoreSheet({ match, initialScores, onClose }: FinalScoreSheetProps) {
  function handleSaved() {
    onClose();
    showToast(translate('results.review.decided'));
  }

  return (
    <ResultEntrySheet
      match={match}
      title={translate('results.finalScore.title')}
      subtitle={translate('results.finalScore.subtitle')}
      submitLabel={translate('results.finalScore.save')}
      noteLabel={translate('results.finalScore.note')}
      proposedScores={initialScores}
      onSaved={handleSaved}
      onClose={onClose}
    />
  );
}
