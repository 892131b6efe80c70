import { StyleSheet } from 'react-native';

import type { Eligibility, TournamentInput } from '@/api';
import { Card, Icon, Row, Text } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';

import { describeCheck } from './eligibility-labels';

type TeamChecksProps = { eligibility: Eligibility; settings: TournamentInput };

export function TeamChecks({ eligibility, settings }: TeamChecksProps) {
  return (
    <Card aria-label={translate('enrolment.checks.label')}>
      {eligibility.teamChecks.map((check) => {
        const label = describeCheck(check, eligibility, settings);
        return label && <TeamCheckRow key={check.rule} isMet={check.isMet} {...label} />;
      })}
    </Card>
  );
}

function TeamCheckRow({
  isMet,
  title,
  detail,
}: {
  isMet: boolean;
  title: string;
  detail?: string;
}) {
  const outcome = translate(isMet ? 'enrolment.checks.passed' : 'enrolment.checks.failed');
  return (
    <Row accessible role="status" aria-label={joinDetails(title, detail, outcome)}>
      <Icon
        name={isMet ? 'checkmark-circle' : 'close-circle'}
        color={isMet ? 'success' : 'danger'}
      />
      <Text style={styles.title}>{title}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, detail: { maxWidth: '55%' } });
