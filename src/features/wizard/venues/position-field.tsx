import { StyleSheet, View } from 'react-native';

import { CitySearch, CurrentLocationButton } from '@/components/location';
import { Button, Card, Column, Field, Icon, Row, Text } from '@/components/ui';
import { Mark } from '@/components/volleyball';
import { useDevice, type Coordinate } from '@/device';
import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

const MAP_RADIUS_KM = 3;

export interface VenuePosition {
  coordinate: Coordinate;
  /** Stays fixed while the pin moves, so that the map keeps the user's pan and zoom. */
  mapCenter: Coordinate;
  description: string;
}

interface PositionFieldProps {
  value: VenuePosition | null;
  /** Where the map opens when the user has chosen neither a position nor a city. */
  near?: Coordinate;
  onChange: (position: VenuePosition | null) => void;
}

export function PositionField({ value, near, onChange }: PositionFieldProps) {
  const { map } = useDevice();

  function selectPosition({ lat, lng }: Coordinate, description: string) {
    onChange({ coordinate: { lat, lng }, mapCenter: { lat, lng }, description });
  }

  return (
    <Field label={translate('wizard.venue.position')}>
      {value ? (
        <PositionCard position={value} onChange={onChange} />
      ) : (
        <Column>
          <CurrentLocationButton
            label={translate('wizard.venue.here')}
            onLocate={(position) =>
              selectPosition(position, translate('wizard.venue.atCurrentPosition'))
            }
          />
          {map.isAvailable && near && (
            <Button
              label={translate('wizard.venue.useMap')}
              icon="map-outline"
              variant="secondary"
              onPress={() => selectPosition(near, translate('wizard.venue.atPin'))}
            />
          )}
          <CitySearch
            onSelect={(city) =>
              selectPosition(city, translate('wizard.venue.inCity', { city: city.name }))
            }
          />
        </Column>
      )}
    </Field>
  );
}

type PositionCardProps = Pick<PositionFieldProps, 'onChange'> & { position: VenuePosition };

function PositionCard({ position, onChange }: PositionCardProps) {
  const { map } = useDevice();
  const pin = {
    id: 'venue',
    coordinate: position.coordinate,
    accessibilityLabel: translate('wizard.venue.pin'),
    content: (
      <View style={styles.pin}>
        <Mark size={32} />
      </View>
    ),
  };

  return (
    <Card isFlush>
      {map.isAvailable && (
        <map.MapView
          center={position.mapCenter}
          radiusKm={MAP_RADIUS_KM}
          markers={[pin]}
          style={styles.map}
          onPress={(coordinate) =>
            onChange({ ...position, coordinate, description: translate('wizard.venue.atPin') })
          }
        />
      )}
      <Row style={styles.caption}>
        <Icon name="checkmark-circle" color="success" />
        <Column fill gap="none">
          <Text variant="bodyStrong">{position.description}</Text>
          {map.isAvailable && (
            <Text variant="caption" color="textSecondary">
              {translate('wizard.venue.movePin')}
            </Text>
          )}
        </Column>
        <Button
          label={translate('wizard.venue.change')}
          variant="text"
          onPress={() => onChange(null)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
  pin: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.background },
  caption: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
});
