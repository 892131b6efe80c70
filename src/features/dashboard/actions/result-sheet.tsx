import { useState } from 'react';

import type { Match } from '@/api';
import { ResultEntrySheet } from '@/components/results';
import { translate } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';

import { useDashboard } from '../dashboard-context';
import { useFinishAction } from './use-finish-action';

/** Enters a result, or corrects one that was final when the sheet opened. */
export function ResultSheet({ match }: { match: Match }) {
  const { closeDialog } = useDashboard();
  const finishAction = useFinishAction();
  const [isCorrection] = useState(useMatchSnapshot(match).status === 'final');

  return (
    <ResultEntrySheet
      match={match}
      title={translate(`dashboard.actions.${isCorrection ? 'correctResult' : 'enterResult'}`)}
      submitLabel={translate('dashboard.result.submit')}
      onSaved={() =>
        finishAction(translate(`dashboard.result.${isCorrection ? 'corrected' : 'saved'}`))
      }
      onClose={closeDialog}
    />
  );
}
