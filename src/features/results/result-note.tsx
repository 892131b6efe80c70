import { StyleSheet } from 'react-native';

import type { Match, MatchDetail, MatchStatus } from '@/api';
import { Icon, Row, Text, type IconName } from '@/components/ui';
import { getConfirmationDeadline } from '@/components/volleyball';
import { formatVenueDay, formatVenueTime, toVenueTimestamp, translate } from '@/i18n';
import { spacing } from '@/theme';

const STATUS_ICONS: Record<MatchStatus, IconName> = {
  scheduled: 'calendar-outline',
  live: 'radio-outline',
  awaiting_confirmation: 'time-outline',
  disputed: 'flag-outline',
  final: 'checkmark-done-outline',
};

/** The deadline is at most 24 hours away, so its day reads "today" or "tomorrow". */
function formatDeadline({ snapshot, scheduledAt }: Match): string {
  const deadline = toVenueTimestamp(getConfirmationDeadline(snapshot), scheduledAt);
  return translate('results.confirm.notes.deadline', {
    day: formatVenueDay(deadline).toLowerCase(),
    time: formatVenueTime(deadline),
  });
}

function getNote({ match, isConfirmer, isCaptain }: MatchDetail): string {
  const { status, endedAt } = match.snapshot;
  if (status === 'awaiting_confirmation') {
    return translate(`results.confirm.notes.${isConfirmer ? 'yourAnswer' : 'waiting'}`, {
      deadline: formatDeadline(match),
    });
  }
  const isReopened = status === 'live' && endedAt !== undefined && isCaptain;
  return translate(`results.confirm.notes.${isReopened ? 'reopened' : status}`);
}

/** Says where the result stands and what happens next. */
export function ResultNote({ detail }: { detail: MatchDetail }) {
  return (
    <Row gap="md" aria-live="polite" style={styles.note}>
      <Icon name={STATUS_ICONS[detail.match.snapshot.status]} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {getNote(detail)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.xs }, text: { flex: 1 } });
