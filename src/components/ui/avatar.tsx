import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, radii } from '@/theme';

import { getInitials } from './initials';
import { Text } from './text';

/** A person's initials. Decorative: the name is always shown beside it. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.44, lineHeight: size * 0.56 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  initials: { fontFamily: fontFamilies.score },
});
