import { StyleSheet } from 'react-native';

import type { Decision, Match } from '@/api';
import { Card, Column, ListCard, SectionLabel, Text } from '@/components/ui';
import { getSideName } from '@/components/volleyball';
import { formatSetScores, joinDetails, translate } from '@/i18n';
import { spacing } from '@/theme';

import { formatVenueInstant } from './format-venue-instant';

interface DecisionProps {
  match: Match;
  decision: Decision;
}

function describeAuthor({ match, decision }: DecisionProps): string {
  const { action, authorSide, authorName, decidedAt } = decision;
  const isCaptainAction = authorSide && (action === 'confirm' || action === 'dispute');
  const author = isCaptainAction
    ? translate('results.review.captainOf', { team: getSideName(match, authorSide) })
    : authorName;
  return joinDetails(author, formatVenueInstant(decidedAt, match));
}

export function DisputeReason(props: DecisionProps) {
  return (
    <Card borderColor="danger">
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {describeAuthor(props)}
        </Text>
        <Text>{props.decision.reason}</Text>
      </Column>
    </Card>
  );
}

function DecisionRow(props: DecisionProps) {
  const { action, setScores, resultType, reason } = props.decision;
  return (
    <Column gap="xs" style={styles.row}>
      <Text variant="bodyStrong">
        {joinDetails(
          translate(`results.history.actions.${action}`),
          resultType && resultType !== 'played' && translate(`labels.resultType.${resultType}`),
        )}
      </Text>
      {setScores.length > 0 && <Text variant="score">{formatSetScores(setScores)}</Text>}
      <Text variant="caption" color="textSecondary">
        {describeAuthor(props)}
      </Text>
      {reason && <Text>{reason}</Text>}
    </Column>
  );
}

export function DecisionHistory({ match, decisions }: { match: Match; decisions: Decision[] }) {
  if (decisions.length === 0) return null;
  return (
    <>
      <SectionLabel title={translate('results.history.title')} />
      <ListCard>
        {decisions.map((decision) => (
          <DecisionRow key={decision.id} match={match} decision={decision} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
