import { StyleSheet } from 'react-native';

import type { Team } from '@/api';
import { Avatar, Card, Column, Icon, Row, Skeleton, Tag, Text } from '@/components/ui';
import { TeamCrest } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';
import { radii, useLayout } from '@/theme';

export function TeamCard({ team, onPress }: { team: Team; onPress: () => void }) {
  const maxAvatarCount = useLayout().isCompact ? 3 : 5;
  const hiddenMemberCount = team.members.length - maxAvatarCount;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="lg">
        <TeamCrest team={team} size={56} />
        <Column fill gap="none">
          <Text variant="heading" preserveCase numberOfLines={2}>
            {team.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              translate(`labels.discipline.${team.discipline}`),
              translate('labels.playerCount', { count: team.members.length }),
            )}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
      <Row justify="space-between">
        <Row gap="xs" aria-hidden>
          {team.members.slice(0, maxAvatarCount).map((member) => (
            <Avatar key={member.id} name={member.name} size={32} />
          ))}
          {hiddenMemberCount > 0 && (
            <Text variant="captionStrong" color="textSecondary">{`+${hiddenMemberCount}`}</Text>
          )}
        </Row>
        {team.isCaptain && <Tag tone="accent" label={translate('labels.captain')} />}
      </Row>
    </Card>
  );
}

export function TeamCardSkeleton() {
  return (
    <Card>
      <Row gap="lg">
        <Skeleton width={56} height={56} radius={radii.control} />
        <Column fill gap="sm">
          <Skeleton width="60%" height={20} />
          <Skeleton width="40%" height={12} />
        </Column>
      </Row>
      <Row gap="xs">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width={32} height={32} radius={radii.pill} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
