import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { translate } from '@/i18n';

/** The window width, at the default text size, at which the label fits beside the title. */
const MIN_WIDTH_FOR_LABEL = 360;

export function InviteButton() {
  const { width, fontScale } = useWindowDimensions();
  const props = {
    icon: 'qr-code-outline',
    label: translate('myGames.haveInvite'),
    onPress: () => router.navigate('/invite'),
  } as const;
  const hasRoom = width / fontScale >= MIN_WIDTH_FOR_LABEL;
  return hasRoom ? <Button variant="text" {...props} /> : <IconButton {...props} />;
}
