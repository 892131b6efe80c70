import { useFocusEffect } from 'expo-router';
import moment from 'moment';
import { useCallback } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { Match, SetScore, Side } from '@/api';
import { Card, Column, Row, Text, useNow } from '@/components/ui';
import {
  getCurrentScore,
  getCurrentSetName,
  getServingSide,
  getSideName,
  getSideTeam,
  Mark,
  MatchStatusTag,
  SetPips,
  TeamCrest,
} from '@/components/volleyball';
import {
  formatDuration,
  formatVenueDay,
  formatVenueTime,
  joinDetails,
  toVenueTimestamp,
  translate,
} from '@/i18n';
import { getOpponent, getRequiredSetCount, SIDES } from '@/scoring/rules/sets';
import { colors, useLayout } from '@/theme';

import { Callout } from './callout';

const CLOCK_INTERVAL_MS = 15_000;
const MINUTE_MS = 60_000;

export function Scoreboard({ match }: { match: Match }) {
  const now = useNow(CLOCK_INTERVAL_MS);
  const score = getHeadlineScore(match);
  useScoreAnnouncement(match, score);

  return (
    <Card>
      <Row justify="space-between">
        <MatchStatusTag snapshot={match.snapshot} />
        <Text variant="caption" color="textSecondary">
          {describeProgress(match, now)}
        </Text>
      </Row>
      <Row align="stretch" gap="md">
        {SIDES.map((side) => (
          <TeamColumn key={side} match={match} side={side} score={score} />
        ))}
      </Row>
      {!score && (
        <Text variant="scoreLarge" align="center">
          {formatVenueTime(match.scheduledAt)}
        </Text>
      )}
      <Callout match={match} />
    </Card>
  );
}

type TeamColumnProps = { match: Match; side: Side; score: SetScore | undefined };

function TeamColumn({ match, side, score }: TeamColumnProps) {
  const { snapshot, rules } = match;
  const { isCompact, isTablet, isShort } = useLayout();
  const isLarge = isTablet && !isShort;
  const team = getSideTeam(match, side);
  const hasLost = snapshot.status !== 'live' && snapshot.winnerSide === getOpponent(side);
  const hasThreeDigits = score !== undefined && Math.max(score.home, score.away) > 99;

  return (
    <Column fill gap="none" align="center">
      <Column gap="sm" align="center" style={styles.identity}>
        <Row>
          <Column style={styles.serveSlot} />
          <TeamCrest team={team} size={isLarge ? 72 : 48} color={colors[side]} />
          <Column style={styles.serveSlot}>
            {getServingSide(snapshot) === side && (
              <Column role="img" accessible aria-label={translate('labels.serving')}>
                <Mark size={20} color={colors[side]} />
              </Column>
            )}
          </Column>
        </Row>
        <Text
          variant={isLarge ? 'heading' : 'bodyStrong'}
          preserveCase
          color={team ? 'text' : 'textSecondary'}
          align="center"
          numberOfLines={3}
          style={styles.name}
        >
          {getSideName(match, side)}
        </Text>
      </Column>
      {score && (
        <Text
          testID={`live-score-${side}`}
          variant="scoreHero"
          color={hasLost ? 'textSecondary' : side}
          allowFontScaling={false}
          style={isLarge ? styles.largeScore : (isCompact || hasThreeDigits) && styles.smallScore}
        >
          {score[side]}
        </Text>
      )}
      {snapshot.status === 'live' && rules.bestOf > 1 && (
        <SetPips
          wonCount={snapshot.setsWon[side]}
          requiredCount={getRequiredSetCount(rules)}
          color={colors[side]}
        />
      )}
    </Column>
  );
}

/** Returns the current set's points while live, then the sets won (the points, for one set). */
function getHeadlineScore({ snapshot, rules }: Match): SetScore | undefined {
  if (snapshot.status === 'scheduled') return undefined;
  const onlySetScore = rules.bestOf === 1 ? snapshot.setScores[0] : undefined;
  return getCurrentScore(snapshot) ?? onlySetScore ?? snapshot.setsWon;
}

function describeProgress({ snapshot, scheduledAt }: Match, now: number): string {
  const { status, startedAt, endedAt } = snapshot;
  const isLive = status === 'live';
  const playedAt = toVenueTimestamp(startedAt ?? scheduledAt, scheduledAt);
  const stoppedAt = isLive ? now : endedAt;
  const elapsedMs = startedAt && stoppedAt ? moment(stoppedAt).diff(startedAt) : 0;
  return joinDetails(
    isLive ? getCurrentSetName(snapshot) : formatVenueDay(playedAt, now),
    elapsedMs >= MINUTE_MS && formatDuration(elapsedMs),
  );
}

function useScoreAnnouncement(match: Match, score: SetScore | undefined) {
  const announcement =
    score &&
    SIDES.map((side) =>
      translate('liveMatch.teamScore', { team: getSideName(match, side), score: score[side] }),
    ).join(', ');

  useFocusEffect(
    useCallback(() => {
      if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
    }, [announcement]),
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, alignSelf: 'stretch' },
  name: { alignSelf: 'stretch' },
  serveSlot: { width: 20 },
  largeScore: { fontSize: 168, lineHeight: 192 },
  smallScore: { fontSize: 76, lineHeight: 88 },
});
