import { useState } from 'react';

import { Button, Column, Notice, type ButtonProps } from '@/components/ui';
import { useDevice, type Coordinate } from '@/device';
import { translate } from '@/i18n';

type LocationFailure = 'denied' | 'blocked' | 'unavailable';

type CurrentLocationButtonProps = Pick<ButtonProps, 'variant'> & {
  label?: string;
  onLocate: (position: Coordinate) => void;
  onFail?: () => void;
};

/** Asks for permission when pressed, and explains a refusal or a missing position below itself. */
export function CurrentLocationButton({
  label = translate('location.useCurrent'),
  variant = 'secondary',
  onLocate,
  onFail,
}: CurrentLocationButtonProps) {
  const { location, openSettings } = useDevice();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestPosition(): Promise<Coordinate | LocationFailure> {
    const permission = await location.requestPermission();
    if (permission === 'granted') return location.getPosition();
    return permission === 'blocked' ? 'blocked' : 'denied';
  }

  async function handlePress() {
    setFailure(null);
    setIsLocating(true);
    const result = await requestPosition().catch((): LocationFailure => 'unavailable');
    setIsLocating(false);
    if (typeof result !== 'string') return onLocate(result);
    setFailure(result);
    onFail?.();
  }

  return (
    <Column>
      <Button
        label={label}
        icon="navigate"
        variant={variant}
        isLoading={isLocating}
        onPress={handlePress}
      />
      {failure && (
        <Notice icon="location-outline" message={translate(`location.failures.${failure}`)}>
          {failure === 'blocked' && (
            <Button
              label={translate('location.openSettings')}
              variant="text"
              onPress={openSettings}
            />
          )}
        </Notice>
      )}
    </Column>
  );
}
