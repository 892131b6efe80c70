import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { Tournament } from '@/api';
import { ActionSheet, IconButton, Row } from '@/components/ui';
import { translate } from '@/i18n';

import { CancelTournamentDialog, DeleteDraftDialog } from './organizer-dialogs';

/** The organizer's invite button and menu. */
export function OrganizerButtons({ tournament }: { tournament: Tournament }) {
  const router = useRouter();
  const [overlay, setOverlay] = useState<'menu' | 'cancel' | 'delete' | null>(null);
  const { id, status, openSpots, settings } = tournament;
  const closeOverlay = () => setOverlay(null);
  if (status === 'cancelled') return null;

  return (
    <Row>
      <IconButton
        variant="overlay"
        icon="qr-code-outline"
        label={translate('tournament.actions.showInvite')}
        onPress={() => router.navigate(`/tournaments/${id}/share`)}
      />
      <IconButton
        variant="overlay"
        icon="ellipsis-horizontal"
        label={translate('common.moreActions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={settings.name}
        preserveTitleCase
        onClose={closeOverlay}
        actions={[
          status !== 'finished' && {
            label: translate('tournament.actions.edit'),
            icon: 'create-outline',
            onPress: () => router.navigate(`/tournaments/${id}/edit`),
          },
          {
            label: translate('tournament.actions.teams'),
            icon: 'people-outline',
            onPress: () => router.navigate(`/tournaments/${id}/teams`),
          },
          status === 'open' &&
            openSpots > 0 && {
              label: translate('tournament.actions.enrolOwnTeam'),
              icon: 'shirt-outline',
              onPress: () => router.navigate(`/tournaments/${id}/enrol`),
            },
          {
            label: translate('tournament.actions.cancel'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => setOverlay('cancel'),
          },
          status === 'draft' && {
            label: translate('tournament.actions.deleteDraft'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'cancel' && (
        <CancelTournamentDialog tournament={tournament} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && <DeleteDraftDialog tournament={tournament} onClose={closeOverlay} />}
    </Row>
  );
}
