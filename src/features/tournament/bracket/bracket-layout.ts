import type { BracketPosition, Match } from '@/api';

export type BracketMatch = Match & { bracket: BracketPosition };

/** A match's position in grid units. `row` is fractional between two source matches. */
export type BracketNode = { match: BracketMatch; column: number; row: number };

export type BracketLayout = {
  nodes: BracketNode[];
  connectors: { source: BracketNode; target: BracketNode }[];
  rowCount: number;
};

/** Rounds drawn when the bracket opens with every match finished. */
const OVERVIEW_ROUND_COUNT = 3;
const THIRD_PLACE_ROW_OFFSET = 1.25;

export function isBracketMatch(match: Match): match is BracketMatch {
  return match.bracket !== undefined;
}

/** Returns the earliest unfinished round, or the quarter-finals when they are earlier. */
export function getOpeningRound(matches: BracketMatch[], roundCount: number): number {
  const unfinishedRounds = matches
    .filter(({ snapshot }) => snapshot.status !== 'final')
    .map(({ bracket }) => bracket.round);
  return Math.max(1, Math.min(roundCount - OVERVIEW_ROUND_COUNT + 1, ...unfinishedRounds));
}

/**
 * Lays out the rounds from `firstRound` on. A match without a drawn source takes the next free row
 * and any other is centred on its sources, so a bye leaves no gap.
 */
export function layOutBracket(matches: BracketMatch[], firstRound: number): BracketLayout {
  const layout: BracketLayout = { nodes: [], connectors: [], rowCount: 0 };
  const visibleMatches = matches.filter(({ bracket }) => bracket.round >= firstRound);

  function findSources({ homeSource, awaySource }: BracketPosition): BracketMatch[] {
    return [homeSource, awaySource].flatMap(({ round, slot }) =>
      visibleMatches.filter(({ bracket }) => bracket.round === round && bracket.slot === slot),
    );
  }

  function addNode(match: BracketMatch): BracketNode {
    const sources = findSources(match.bracket).map(addNode);
    const rowSum = sources.reduce((sum, source) => sum + source.row, 0);
    const row = sources.length > 0 ? rowSum / sources.length : layout.rowCount++;
    const target = { match, column: match.bracket.round - firstRound, row };
    layout.nodes.push(target);
    layout.connectors.push(...sources.map((source) => ({ source, target })));
    return target;
  }

  const lastRound = visibleMatches.filter(({ bracket }) => bracket.round === bracket.roundCount);
  const final = lastRound.find(({ bracket }) => !bracket.isThirdPlace);
  const thirdPlace = lastRound.find(({ bracket }) => bracket.isThirdPlace);
  if (!final) return layout;

  const finalNode = addNode(final);
  if (thirdPlace) {
    const row = finalNode.row + THIRD_PLACE_ROW_OFFSET;
    layout.nodes.push({ match: thirdPlace, column: finalNode.column, row });
    layout.rowCount = Math.max(layout.rowCount, row + 1);
  }
  // Screen readers follow this order: round by round, top to bottom.
  layout.nodes.sort((first, second) => first.column - second.column || first.row - second.row);
  return layout;
}
