import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Column, Row } from './stack';
import { Text } from './text';

const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SliderProps = {
  label: string;
  value: number;
  /** The value as it is displayed and announced, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
};

export function Slider({ label, value, valueText, min, max, step, onChange }: SliderProps) {
  const [width, setWidth] = useState(0);
  const originPageX = useRef(0);
  const trackWidth = Math.max(1, width - THUMB_SIZE);
  const thumbOffset = ((value - min) / (max - min)) * trackWidth;

  function changeValue(rawValue: number) {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    onChange(Math.min(max, Math.max(min, steppedValue)));
  }

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    const offset = nativeEvent.pageX - originPageX.current - THUMB_SIZE / 2;
    changeValue(min + (offset / trackWidth) * (max - min));
  }

  function handleGrant(event: GestureResponderEvent) {
    originPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
    // On Android, true stops an ancestor ScrollView from intercepting the drag.
    return true;
  }

  return (
    <Column gap="none">
      <Row justify="space-between">
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="score">{valueText}</Text>
      </Row>
      <View
        accessible
        // iOS derives no trait from role="slider", which leaves VoiceOver unable to adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(value + (nativeEvent.actionName === 'increment' ? step : -step))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.progress, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center', userSelect: 'none' },
  track: { borderRadius: radii.pill, backgroundColor: colors.border, pointerEvents: 'none' },
  progress: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
