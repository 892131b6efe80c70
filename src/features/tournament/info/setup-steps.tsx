import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Enrolment, Tournament } from '@/api';
import { Icon, ListCard, ListRow, SectionLabel, Text } from '@/components/ui';
import { MIN_POOL_SIZE } from '@/components/volleyball/pool-format';
import { translate } from '@/i18n';
import { colors, radii } from '@/theme';

type SetupStepsProps = { tournament: Tournament; enrolments: Enrolment[] };

/** The organizer's path from a draft to a schedule. The first step's action is in the footer. */
export function SetupSteps({ tournament, enrolments }: SetupStepsProps) {
  const router = useRouter();
  const { id, status, confirmedCount, openSpots, settings } = tournament;
  const isOpen = status === 'open';
  const canSchedule = isOpen && confirmedCount >= MIN_POOL_SIZE;
  const pendingCount = enrolments.filter((enrolment) => enrolment.status === 'pending').length;

  return (
    <>
      <SectionLabel title={translate('tournament.setup.title')} />
      <ListCard>
        <ListRow
          leading={<StepBadge number={1} isDone={isOpen} />}
          title={translate(`tournament.setup.${isOpen ? 'enrolmentIsOpen' : 'openEnrolmentTitle'}`)}
          subtitle={translate(
            `tournament.setup.openEnrolment.${isOpen ? settings.visibility : 'pending'}`,
          )}
        />
        <ListRow
          leading={<StepBadge number={2} isDone={openSpots === 0} />}
          title={translate('tournament.setup.inviteTitle')}
          subtitle={translate('tournament.setup.shareInvite')}
          onPress={() => router.navigate(`/tournaments/${id}/share`)}
        />
        <ListRow
          leading={<StepBadge number={3} isDone={openSpots === 0} />}
          title={translate('tournament.actions.teams')}
          subtitle={
            pendingCount > 0
              ? translate('tournament.setup.pendingTeams', { count: pendingCount })
              : translate(`tournament.setup.${openSpots > 0 ? 'teams' : 'allTeams'}`, {
                  confirmedCount,
                  capacity: settings.capacity,
                })
          }
          subtitleColor={pendingCount > 0 ? 'warning' : 'textSecondary'}
          onPress={() => router.navigate(`/tournaments/${id}/teams`)}
        />
        <ListRow
          leading={<StepBadge number={4} isDone={false} />}
          title={translate('tournament.actions.generateSchedule')}
          subtitle={translate(`tournament.setup.${canSchedule ? 'schedule' : 'scheduleBlocked'}`)}
          onPress={canSchedule ? () => router.navigate(`/tournaments/${id}/schedule`) : undefined}
        />
      </ListCard>
    </>
  );
}

function StepBadge({ number, isDone }: { number: number; isDone: boolean }) {
  return (
    <View aria-hidden style={[styles.badge, isDone && styles.done]}>
      {isDone ? (
        <Icon name="checkmark" size={18} color="onAccent" />
      ) : (
        <Text variant="tag" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  done: { backgroundColor: colors.success },
});
