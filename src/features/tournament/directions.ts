import { Linking, Platform } from 'react-native';

import type { Facility } from '@/api';
import { showToast } from '@/components/ui';
import { translate } from '@/i18n';

/** Opens the system's maps app with a route to the facility's coordinates. */
export function openDirections({ lat, lng }: Facility) {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
  Linking.openURL(url).catch(() => showToast(translate('tournament.directionsFailed'), 'danger'));
}
