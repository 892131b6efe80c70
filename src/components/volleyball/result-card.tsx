import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match, SetScore, Side } from '@/api';
import { Card, Column, Divider, Row, Text } from '@/components/ui';
import { formatScore, formatVenueTime, joinDetails, translate } from '@/i18n';
import { countSetsWon, getOpponent } from '@/scoring/rules/sets';
import { useLayout } from '@/theme';

import { getSideName, getStageName } from './match-labels';
import { SideCrest } from './team-crest';

type ResultCardProps = {
  match: Match;
  /** Passed separately, because a scorer's phone can hold a score that the server does not. */
  setScores: SetScore[];
  tag?: ReactNode;
};

/** Both teams, the sets that each has won, and the score of every set. */
export function ResultCard({ match, setScores, tag }: ResultCardProps) {
  const { isCompact } = useLayout();
  const setsWon = countSetsWon(match.rules, setScores);
  const time = formatVenueTime(match.scheduledAt);

  return (
    <Card>
      <Row>
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {joinDetails(getStageName(match), match.court.label, time)}
        </Text>
        {tag}
      </Row>
      <Column gap={isCompact ? 'xs' : 'none'}>
        <Row>
          <Crest match={match} side="home" />
          <Text
            variant="scoreHero"
            align="center"
            allowFontScaling={false}
            style={isCompact ? styles.compactSetsWon : styles.setsWon}
          >
            {formatScore(setsWon)}
          </Text>
          <Crest match={match} side="away" />
        </Row>
        <Row gap="lg" align="flex-start" justify="space-between">
          <TeamName match={match} side="home" score={setsWon} />
          <TeamName match={match} side="away" score={setsWon} />
        </Row>
      </Column>
      {setScores.map((score, index) => (
        <SetRow key={index} score={score} setNumber={index + 1} />
      ))}
    </Card>
  );
}

type SideProps = { score: SetScore; side: Side };

function getSideColor({ score, side }: SideProps) {
  return score[side] < score[getOpponent(side)] ? 'textSecondary' : 'text';
}

function Crest({ match, side }: { match: Match; side: Side }) {
  return (
    <Column fill align="center">
      <SideCrest match={match} side={side} size={56} />
    </Column>
  );
}

/** A short name is centred under its crest; a long one grows inwards, up to half the card. */
function TeamName({ match, ...props }: SideProps & { match: Match }) {
  return (
    <Text variant="bodyStrong" color={getSideColor(props)} align="center" style={styles.name}>
      {getSideName(match, props.side)}
    </Text>
  );
}

function SetRow({ score, setNumber }: { score: SetScore; setNumber: number }) {
  const setName = translate('labels.setNumber', { number: setNumber });
  return (
    <>
      <Divider />
      <View accessible role="group" aria-label={`${setName}, ${formatScore(score)}`}>
        <Row>
          <Points score={score} side="home" />
          <Text variant="label" color="textSecondary" align="center" style={styles.setName}>
            {setName}
          </Text>
          <Points score={score} side="away" />
        </Row>
      </View>
    </>
  );
}

function Points(props: SideProps) {
  return (
    <Text variant="scoreMedium" color={getSideColor(props)} align="center" style={styles.fill}>
      {props.score[props.side]}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  name: { minWidth: '32%', maxWidth: '48%' },
  setName: { width: 88 },
  setsWon: { minWidth: '31%', fontSize: 72, lineHeight: 84 },
  compactSetsWon: { minWidth: '31%', fontSize: 52, lineHeight: 62 },
});
