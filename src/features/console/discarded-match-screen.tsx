import { useState } from 'react';

import { Button, ConfirmDialog, Notice, Screen, useGoBack } from '@/components/ui';
import { getMatchName, ResultCard } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useUserScoring } from '@/scoring';
import type { LocalLog } from '@/scoring/log/local-log';
import { getSetScores } from '@/scoring/rules/match-state';
import type { MatchState } from '@/scoring/rules/types';

/** Keeps the score of a match that the server no longer has, for the organizer to type in. */
export function DiscardedMatchScreen({ log, state }: { log: LocalLog; state: MatchState }) {
  const { dismissDiscardedMatch } = useUserScoring();
  const goBack = useGoBack('/my-games');
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissLabel = translate('console.refusalActions.dismiss');

  function dismissMatch() {
    setIsConfirming(false);
    goBack();
    dismissDiscardedMatch(log.match.id);
  }

  return (
    <Screen
      title={translate('console.title')}
      fallbackHref="/my-games"
      footer={
        <Button variant="secondary" label={dismissLabel} onPress={() => setIsConfirming(true)} />
      }
    >
      <Notice
        tone="warning"
        title={translate('console.refusals.match_discarded.title')}
        message={translate('console.refusals.match_discarded.message')}
      />
      <ResultCard match={log.match} setScores={getSetScores(state)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={translate('console.refusalActions.dismissTitle', { match: getMatchName(log.match) })}
        message={translate('console.refusalActions.dismissMessage')}
        confirmLabel={translate('console.refusalActions.dismissConfirm')}
        onConfirm={dismissMatch}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
