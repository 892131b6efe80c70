import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect, Text } from 'react-native-svg';

import { colors, fontFamilies } from '@/theme';

const GRID_SIZE = 32;
const MIN_RING_SPACING = 56;
const RING_STEPS_KM = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];

type MapBackgroundProps = { width: number; height: number; pixelsPerKm: number };

/** A grid with distance rings around the centre, which gives scale without map tiles. */
export function MapBackground({ width, height, pixelsPerKm }: MapBackgroundProps) {
  const [centerX, centerY] = [width / 2, height / 2];
  const stepKm = RING_STEPS_KM.find((km) => km * pixelsPerKm >= MIN_RING_SPACING) ?? Infinity;
  const ringCount = Math.floor(Math.hypot(centerX, centerY) / (stepKm * pixelsPerKm));
  const ringsKm = Array.from({ length: ringCount }, (_, index) => (index + 1) * stepKm);

  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="map-grid" width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
          <Path d={`M${GRID_SIZE} 0H0V${GRID_SIZE}`} fill="none" stroke={colors.surfaceRaised} />
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill="url(#map-grid)" />
      {ringsKm.map((km) => (
        <Fragment key={km}>
          <Circle
            cx={centerX}
            cy={centerY}
            r={km * pixelsPerKm}
            fill={colors.info}
            fillOpacity={0.02}
            stroke={colors.info}
            strokeOpacity={0.22}
          />
          <Text
            x={centerX}
            y={centerY - km * pixelsPerKm - 5}
            fill={colors.textSecondary}
            fontFamily={fontFamilies.regular}
            fontSize={11}
            textAnchor="middle"
          >
            {`${Number(km.toFixed(1))} km`}
          </Text>
        </Fragment>
      ))}
      <Circle cx={centerX} cy={centerY} r={16} fill={colors.info} opacity={0.25} />
      <Circle
        cx={centerX}
        cy={centerY}
        r={6}
        fill={colors.info}
        stroke={colors.white}
        strokeWidth={2}
      />
    </Svg>
  );
}
