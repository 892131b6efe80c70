import { useState } from 'react';
import { Pressable, StyleSheet, View, type PointerEvent } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/device';
import { colors } from '@/theme';

const KM_PER_DEGREE = 111.2;

/** Positions markers on a plain background with an equirectangular projection. */
function MapView({ center, radiusKm, markers, onMarkerPress, onPress, style }: MapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const pixelsPerLat = (Math.min(width, height) / (2 * radiusKm)) * KM_PER_DEGREE;
  const pixelsPerLng = pixelsPerLat * Math.cos((center.lat * Math.PI) / 180);

  function handlePointerUp({ nativeEvent: { offsetX, offsetY } }: PointerEvent) {
    onPress?.({
      lat: center.lat - (offsetY - height / 2) / pixelsPerLat,
      lng: center.lng + (offsetX - width / 2) / pixelsPerLng,
    });
  }

  return (
    <View style={[styles.map, style]} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View testID="map" style={StyleSheet.absoluteFill} onPointerUp={handlePointerUp} />
      {markers.map(({ id, coordinate, accessibilityLabel, content }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
          style={[
            styles.marker,
            {
              left: width / 2 + (coordinate.lng - center.lng) * pixelsPerLng,
              top: height / 2 - (coordinate.lat - center.lat) * pixelsPerLat,
            },
          ]}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export const map: MapAdapter = { isAvailable: true, MapView };

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.surface },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
