import { useState } from 'react';
import { Pressable, StyleSheet, View, type PointerEvent } from 'react-native';

import { Column, IconButton } from '@/components/ui';
import type { MapAdapter, MapViewProps } from '@/device';
import { colors, spacing } from '@/theme';

import { MapBackground } from './map-background';

const KM_PER_DEGREE = 111.2;
const MAX_ZOOM = 16;

/** Maps a longitude, or a difference of two, into [-180, 180). */
const wrapLongitude = (lng: number) => ((lng + 540) % 360) - 180;

/** Positions markers on a plain background with an equirectangular projection. */
function MapView({ center, radiusKm, markers, onMarkerPress, onPress, style }: MapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const pixelsPerKm = (zoom * Math.min(width, height)) / (2 * radiusKm);
  const pixelsPerLat = pixelsPerKm * KM_PER_DEGREE;
  const pixelsPerLng = pixelsPerLat * Math.cos((center.lat * Math.PI) / 180);

  function handlePointerUp({ nativeEvent: { offsetX, offsetY } }: PointerEvent) {
    onPress?.({
      lat: center.lat - (offsetY - height / 2) / pixelsPerLat,
      lng: wrapLongitude(center.lng + (offsetX - width / 2) / pixelsPerLng),
    });
  }

  return (
    <View style={[styles.map, style]} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {pixelsPerKm > 0 && <MapBackground width={width} height={height} pixelsPerKm={pixelsPerKm} />}
      <View testID="map" style={StyleSheet.absoluteFill} onPointerUp={handlePointerUp} />
      {markers.map(({ id, coordinate, accessibilityLabel, content, isSelected }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
          style={[
            styles.marker,
            {
              left: width / 2 + wrapLongitude(coordinate.lng - center.lng) * pixelsPerLng,
              top: height / 2 - (coordinate.lat - center.lat) * pixelsPerLat,
              zIndex: isSelected ? 1 : 0,
            },
          ]}
        >
          {content}
        </Pressable>
      ))}
      <Column gap="sm" style={styles.zoom}>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom * 2)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={zoom === 1}
          onPress={() => setZoom(zoom / 2)}
        />
      </Column>
    </View>
  );
}

export const map: MapAdapter = { isAvailable: true, MapView };

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.surface },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  zoom: { position: 'absolute', top: spacing.md, right: spacing.md, zIndex: 2 },
});
