import { router } from 'expo-router';

import { Column, EmptyState, Row, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { translate } from '@/i18n';
import { useLogState, useUserScoring } from '@/scoring';
import { SIDES } from '@/scoring/rules/sets';
import { radii } from '@/theme';

import { useConsoleLayout } from './console-layout';
import { StorageErrorBanner } from './storage-error-banner';

/** The console for a match that is not stored on this device: loading, offline or not found. */
export function MissingLogScreen({ matchId }: { matchId: string }) {
  return (
    <Screen title={translate('console.title')} fallbackHref="/my-games">
      <StorageErrorBanner />
      <DownloadStatus matchId={matchId} />
    </Screen>
  );
}

function DownloadStatus({ matchId }: { matchId: string }) {
  const { refreshMatch } = useUserScoring();
  const isServerReachable = useLogState((state) => state.isServerReachable);
  const isUnavailable = useLogState(
    (state) => state.unavailableMatchIds.includes(matchId) || state.logs[matchId]?.isDiscarded,
  );

  if (isUnavailable) {
    return (
      <EmptyState
        icon="search-outline"
        title={translate('console.unavailable.title')}
        message={translate('console.unavailable.message')}
        action={{
          label: translate('console.unavailable.myGames'),
          onPress: () => router.dismissTo('/my-games'),
        }}
      />
    );
  }
  if (isServerReachable) return <ConsoleSkeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={translate('common.offlineTitle')}
      message={translate('console.unavailable.offlineMessage')}
      action={{
        label: translate('common.retry'),
        icon: 'refresh',
        onPress: () => refreshMatch(matchId),
      }}
    />
  );
}

function ConsoleSkeleton() {
  const { statusHeight, halfHeight, controlHeight } = useConsoleLayout();
  return (
    <SkeletonGroup>
      <Skeleton height={statusHeight} radius={radii.card} />
      <Row>
        {SIDES.map((side) => (
          <Column key={side} fill>
            <Skeleton height={halfHeight * 0.85} radius={radii.sheet} />
          </Column>
        ))}
      </Row>
      <Skeleton height={controlHeight} radius={radii.card} />
    </SkeletonGroup>
  );
}
