import { StyleSheet } from 'react-native';

import type { TeamLabel } from '@/api';
import { Column, Icon, Row, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

const LONG_NAME_LENGTH = 24;

export function ChampionBanner({ team }: { team: TeamLabel }) {
  return (
    <Row accessible gap="lg" style={styles.banner}>
      <Icon name="trophy" size={46} color="onAccent" />
      <Column fill gap="none">
        <Text variant="label" color="onAccent">
          {translate('labels.champions')}
        </Text>
        <Text
          variant={team.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          color="onAccent"
          preserveCase
        >
          {team.name}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.accent },
});
