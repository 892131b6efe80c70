import { useState } from 'react';

import { getErrorMessage, type Match } from '@/api';
import { Button, ConfirmDialog, showToast } from '@/components/ui';
import { translate } from '@/i18n';
import { useFinaliseResultsMutation } from '@/queries/results';
import { useLiveMatches } from '@/queries/snapshots';

import { useDashboard } from './dashboard-context';

/** For results that arrive together, as when a scorer gets a signal back. */
export function FinaliseAllButton() {
  const { tournament, matchesByStatus } = useDashboard();
  const matches = useLiveMatches(matchesByStatus.awaiting_confirmation);
  const { mutateAsync, isPending } = useFinaliseResultsMutation(tournament.id);
  // Captured on the first tap, so that a result that arrives behind the dialog is left out.
  const [selectedMatches, selectMatches] = useState<Match[]>([]);
  const count = selectedMatches.length;

  // This button unmounts as the queue empties, which would drop `mutate`'s callbacks.
  function finaliseSelected() {
    selectMatches([]);
    mutateAsync(selectedMatches).then(
      () => showToast(translate('dashboard.confirmations.allFinalised', { count })),
      (error) => showToast(getErrorMessage(error), 'danger'),
    );
  }

  return (
    <>
      {matches.length > 1 && (
        <Button
          label={translate('dashboard.confirmations.finaliseAll', { count: matches.length })}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={() => selectMatches(matches)}
        />
      )}
      <ConfirmDialog
        isVisible={count > 0}
        title={translate('dashboard.confirmations.finaliseAllTitle', { count })}
        message={translate('dashboard.confirmations.finaliseAllMessage')}
        confirmLabel={translate('dashboard.confirmations.finaliseAllConfirm')}
        onConfirm={finaliseSelected}
        onCancel={() => selectMatches([])}
      />
    </>
  );
}
