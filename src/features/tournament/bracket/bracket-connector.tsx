import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from '@/theme';

const LINE_WIDTH = 2;

type BracketConnectorProps = {
  left: number;
  width: number;
  startY: number;
  endY: number;
  isDecided: boolean;
};

/** An elbow line between two cards. It uses borders, as Android would rasterise a tall SVG whole. */
export function BracketConnector({ left, width, startY, endY, isDecided }: BracketConnectorProps) {
  const color = isDecided ? colors.accent : colors.borderStrong;
  const layer = { borderColor: color, zIndex: isDecided ? 1 : 0 };
  const halfWidth = width / 2;
  const elbow = {
    left,
    top: Math.min(startY, endY) - LINE_WIDTH / 2,
    width: halfWidth,
    height: Math.abs(endY - startY) + LINE_WIDTH,
  };
  const tail = { left: left + halfWidth, top: endY - LINE_WIDTH / 2, width: halfWidth };

  return (
    <>
      <View style={[styles.line, getElbowStyle(startY, endY), layer, elbow]} />
      <View style={[styles.line, styles.straight, layer, tail]} />
    </>
  );
}

function getElbowStyle(startY: number, endY: number): ViewStyle {
  if (startY === endY) return styles.straight;
  return startY < endY ? styles.descending : styles.ascending;
}

const styles = StyleSheet.create({
  line: { position: 'absolute' },
  straight: { borderTopWidth: LINE_WIDTH },
  descending: {
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: radii.inner,
  },
  ascending: {
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: radii.inner,
  },
});
