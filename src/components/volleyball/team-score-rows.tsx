import { StyleSheet, View } from 'react-native';

import type { Match, MatchSnapshot, SetScore, Side } from '@/api';
import { Column, Row, Text } from '@/components/ui';
import { useMatchSnapshot } from '@/queries/snapshots';
import { getOpponent, SIDES } from '@/scoring/rules/sets';
import { colors, radii, spacing } from '@/theme';

import { Mark } from './mark';
import { getSideName, getSideTeam } from './match-labels';
import { SideCrest } from './team-crest';

const MAX_SPACIOUS_SET_COUNT = 3;

type TeamScoreRowsProps = {
  match: Match;
  /** Shows sets won in place of each finished set's points, for a narrow card. */
  isCompact?: boolean;
  /** Teams whose names are emphasised until the match has a winner. */
  ownTeamIds?: readonly string[];
  /** Colours the crests as home and away, beside a chart or log in those colours. */
  hasSideColors?: boolean;
};

/** Both teams with their scores. It follows the match's live snapshot. */
export function TeamScoreRows({ match, isCompact, ownTeamIds, hasSideColors }: TeamScoreRowsProps) {
  const snapshot = useMatchSnapshot(match);
  const { finishedScores, currentScore } = splitScores(match, snapshot, isCompact);
  const isDense = finishedScores.length > MAX_SPACIOUS_SET_COUNT;

  return (
    <Column gap="xs">
      {SIDES.map((side) => {
        const team = getSideTeam(match, side);
        const isOwnTeam = team !== undefined && ownTeamIds?.includes(team.id);
        const isEmphasised = snapshot.winnerSide ? snapshot.winnerSide === side : isOwnTeam;
        const isDimmed = !team || snapshot.winnerSide === getOpponent(side);
        return (
          <Row key={side} style={styles.row}>
            <SideCrest match={match} side={side} color={hasSideColors ? colors[side] : undefined} />
            <Text
              variant={isEmphasised ? 'bodyStrong' : 'body'}
              color={isDimmed ? 'textSecondary' : 'text'}
              numberOfLines={1}
              style={styles.name}
            >
              {getSideName(match, side)}
            </Text>
            {!isCompact && getServingSide(snapshot) === side && <Mark size={16} />}
            <Row gap={isDense ? 'xs' : 'sm'}>
              {finishedScores.map((score, index) => (
                <FinishedScore key={index} score={score} side={side} isDense={isDense} />
              ))}
              {currentScore && (
                <View style={styles.currentScore}>
                  <Text variant="score" color="accent" align="center">
                    {currentScore[side]}
                  </Text>
                </View>
              )}
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}

export function getServingSide({ play }: MatchSnapshot): Side | undefined {
  return play && !play.isSetWon ? play.servingSide : undefined;
}

/** Returns the score of the set in play: 0–0 for a started match without events. */
export function getCurrentScore({ status, setScores }: MatchSnapshot): SetScore | undefined {
  return status === 'live' ? (setScores.at(-1) ?? { home: 0, away: 0 }) : undefined;
}

function splitScores(match: Match, snapshot: MatchSnapshot, isCompact = false) {
  const currentScore = getCurrentScore(snapshot);
  const finishedScores = currentScore ? snapshot.setScores.slice(0, -1) : snapshot.setScores;
  const showsSetsWon = isCompact && match.rules.bestOf > 1 && finishedScores.length > 0;
  return { currentScore, finishedScores: showsSetsWon ? [snapshot.setsWon] : finishedScores };
}

type FinishedScoreProps = { score: SetScore; side: Side; isDense: boolean };

function FinishedScore({ score, side, isDense }: FinishedScoreProps) {
  const isAhead = score[side] > score[getOpponent(side)];
  return (
    <Text
      variant="score"
      color={isAhead ? 'text' : 'textSecondary'}
      align="center"
      style={isDense ? styles.denseScore : styles.finishedScore}
    >
      {score[side]}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 30 },
  name: { flex: 1 },
  finishedScore: { minWidth: 26 },
  denseScore: { minWidth: 21, fontSize: 18 },
  currentScore: {
    minWidth: 38,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceRaised,
  },
});
