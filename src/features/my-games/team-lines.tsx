import { StyleSheet } from 'react-native';

import type { Match, SetScore } from '@/api';
import { Column, Row, Text } from '@/components/ui';
import { getSideName, SideCrest } from '@/components/volleyball';
import { getOpponent, SIDES } from '@/scoring/rules/sets';

/** Both teams with `setScores`, which on a scorer's phone can be ahead of the match's snapshot. */
export function TeamLines({ match, setScores }: { match: Match; setScores: SetScore[] }) {
  return (
    <Column gap="sm">
      {SIDES.map((side) => (
        <Row key={side}>
          <SideCrest match={match} side={side} />
          <Text numberOfLines={1} style={styles.name}>
            {getSideName(match, side)}
          </Text>
          {setScores.map((score, index) => (
            <Text
              key={index}
              variant="score"
              align="center"
              color={score[side] < score[getOpponent(side)] ? 'textSecondary' : 'text'}
              style={styles.points}
            >
              {score[side]}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, points: { minWidth: 22 } });
