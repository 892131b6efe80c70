import { StyleSheet, View } from 'react-native';

import { Icon, ListRow } from '@/components/ui';
import { translate } from '@/i18n';
import { colors, radii } from '@/theme';

export function AddGuestRow({ onPress }: { onPress: () => void }) {
  return (
    <ListRow
      aria-label={translate('teams.guest.add')}
      title={translate('teams.guest.add')}
      subtitle={translate('teams.guest.addHint')}
      leading={
        <View style={styles.emptyAvatar}>
          <Icon name="add" size={22} color="accent" />
        </View>
      }
      trailing={null}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  emptyAvatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
