import { useState } from 'react';

import type { Match, RejectedLog, SetScore } from '@/api';
import { Button, Card, Column, Row, SectionLabel, Sheet, Text } from '@/components/ui';
import { formatSetScores, joinDetails, translate } from '@/i18n';

import { formatVenueInstant } from './format-venue-instant';
import { PointLog } from './point-log';

interface RejectedLogsProps {
  match: Match;
  logs: RejectedLog[];
  onUseScore: (setScores: SetScore[]) => void;
}

function RejectedLogCard({
  match,
  log,
  onUseScore,
}: Omit<RejectedLogsProps, 'logs'> & { log: RejectedLog }) {
  const [isLogOpen, setIsLogOpen] = useState(false);
  const caption = joinDetails(
    log.authorName ?? translate('results.rejectedLogs.unknownAuthor'),
    formatVenueInstant(log.uploadedAt, match),
    !log.isMatchWon && translate('results.rejectedLogs.unfinished'),
  );

  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="scoreMedium">{formatSetScores(log.setScores)}</Text>
      </Column>
      <Row>
        <Button
          variant="secondary"
          size="small"
          label={translate('results.rejectedLogs.seeLog')}
          onPress={() => setIsLogOpen(true)}
        />
        <Button
          fill
          variant="secondary"
          size="small"
          label={translate('results.rejectedLogs.useScore')}
          onPress={() => onUseScore(log.setScores)}
        />
      </Row>
      <Sheet
        isVisible={isLogOpen}
        title={translate('results.rejectedLogs.title')}
        subtitle={caption}
        onClose={() => setIsLogOpen(false)}
      >
        <PointLog match={match} events={log.events} />
      </Sheet>
    </Card>
  );
}

export function RejectedLogs({ logs, ...props }: RejectedLogsProps) {
  if (logs.length === 0) return null;
  return (
    <>
      <SectionLabel title={translate('results.rejectedLogs.title')} />
      <Text variant="caption" color="textSecondary">
        {translate('results.rejectedLogs.hint')}
      </Text>
      {logs.map((log, index) => (
        <RejectedLogCard key={index} log={log} {...props} />
      ))}
    </>
  );
}
