import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, MAX_FONT_SCALE, Row, Text } from '@/components/ui';
import { getRoundName } from '@/components/volleyball';
import { spacing } from '@/theme';

import { useContentWidth } from '../content-layout';
import { BracketCard } from './bracket-card';
import { BracketConnector } from './bracket-connector';
import { layOutBracket, type BracketMatch, type BracketNode } from './bracket-layout';

const MIN_CARD_WIDTH = 236;
const MAX_CARD_WIDTH = 440;
const CARD_HEIGHT = 108;
const COLUMN_GAP = 32;

type BracketDiagramProps = {
  matches: BracketMatch[];
  firstRound: number;
  roundCount: number;
  ownTeamIds: readonly string[];
};

export function BracketDiagram({
  matches,
  firstRound,
  roundCount,
  ownTeamIds,
}: BracketDiagramProps) {
  const layout = useMemo(() => layOutBracket(matches, firstRound), [matches, firstRound]);
  const scale = Math.min(MAX_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const columnCount = roundCount - firstRound + 1;
  const fittedWidth = Math.floor((useContentWidth() + COLUMN_GAP) / columnCount) - COLUMN_GAP;
  const card = {
    width: Math.max(MIN_CARD_WIDTH * scale, Math.min(MAX_CARD_WIDTH, fittedWidth)),
    height: CARD_HEIGHT * scale,
  };
  const rowPitch = card.height + spacing.md;
  const getLeft = (node: BracketNode) => node.column * (card.width + COLUMN_GAP);
  const getCenterY = (node: BracketNode) => node.row * rowPitch + card.height / 2;
  const rounds = Array.from({ length: columnCount }, (_, index) => firstRound + index);

  return (
    <Column style={styles.diagram}>
      <Row style={styles.headings}>
        {rounds.map((round) => (
          <Text key={round} variant="label" color="textSecondary" style={{ width: card.width }}>
            {getRoundName(round, roundCount)}
          </Text>
        ))}
      </Row>
      <View style={{ height: layout.rowCount * rowPitch }}>
        {layout.connectors.map(({ source, target }) => (
          <BracketConnector
            key={source.match.id}
            left={getLeft(target) - COLUMN_GAP}
            width={COLUMN_GAP}
            startY={getCenterY(source)}
            endY={getCenterY(target)}
            isDecided={source.match.snapshot.status === 'final'}
          />
        ))}
        {layout.nodes.map((node) => (
          <BracketCard
            key={node.match.id}
            match={node.match}
            ownTeamIds={ownTeamIds}
            style={[styles.card, card, { left: getLeft(node), top: node.row * rowPitch }]}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingTop: spacing.xs },
  headings: { gap: COLUMN_GAP },
  card: { position: 'absolute' },
});
