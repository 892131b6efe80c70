import { router } from 'expo-router';

import { EmptyState, type ButtonProps } from '@/components/ui';
import { CourtIllustration } from '@/components/volleyball';
import { translate } from '@/i18n';
import { RADIUS_KM, useSearchAreaActions, type SearchArea } from '@/queries/search-area';

type NoTournamentsProps = { area: SearchArea; hasFilters: boolean; onClearFilters: () => void };

export function NoTournaments({ area, hasFilters, onClearFilters }: NoTournamentsProps) {
  const { setRadius } = useSearchAreaActions();
  const { radiusKm, cityName } = area;

  function getMessage(): string {
    if (hasFilters) return translate('discover.empty.filtered', { radiusKm });
    if (cityName) return translate('discover.empty.nearCity', { radiusKm, cityName });
    return translate('discover.empty.nearYou', { radiusKm });
  }

  function getWiderSearch(): ButtonProps | undefined {
    if (hasFilters) {
      return { label: translate('discover.empty.clearFilters'), onPress: onClearFilters };
    }
    if (radiusKm === RADIUS_KM.max) return undefined;
    return {
      label: translate('discover.empty.widen', { radiusKm: RADIUS_KM.max }),
      onPress: () => setRadius(RADIUS_KM.max),
    };
  }

  return (
    <EmptyState
      artwork={<CourtIllustration />}
      title={translate('discover.empty.title')}
      message={getMessage()}
      action={{
        label: translate('discover.empty.create'),
        onPress: () => router.navigate('/tournaments/new'),
      }}
      secondaryAction={getWiderSearch()}
    />
  );
}
