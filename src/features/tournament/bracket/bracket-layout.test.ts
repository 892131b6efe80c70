import { buildBracketMatch, buildFullBracket } from '@dev/testing/schedule-builders';

import { getOpeningRound, layOutBracket, type BracketLayout } from './bracket-layout';

function getRows({ nodes }: BracketLayout, column: number): number[] {
  return nodes.filter((node) => node.column === column).map((node) => node.row);
}

it('centres each match on its two sources', () => {
  const layout = layOutBracket(buildFullBracket(3), 1);
  expect([0, 1, 2].map((column) => getRows(layout, column))).toEqual([
    [0, 1, 2, 3],
    [0.5, 2.5],
    [1.5],
  ]);
});

it('connects every match of 64 teams, except the final, to one later match', () => {
  const { nodes, connectors } = layOutBracket(buildFullBracket(6), 1);
  expect(nodes).toHaveLength(63);
  expect(new Set(connectors.map(({ source }) => source.match.id)).size).toBe(62);
});

it('leaves no empty rows for byes', () => {
  const fiveTeamBracket = buildFullBracket(3).filter(
    ({ bracket }) => bracket.round > 1 || bracket.slot === 2,
  );
  const layout = layOutBracket(fiveTeamBracket, 1);
  expect([0, 1, 2].map((column) => getRows(layout, column))).toEqual([[0], [0, 1], [0.5]]);
});

it('shrinks to the rounds from firstRound on', () => {
  expect(layOutBracket(buildFullBracket(6), 4).rowCount).toBe(4);
});

it('puts the third-place match below the final, without connectors', () => {
  const thirdPlace = buildBracketMatch({ round: 2, roundCount: 2, slot: 2, isThirdPlace: true });
  const layout = layOutBracket([...buildFullBracket(2), thirdPlace], 1);
  expect(getRows(layout, 1)).toEqual([0.5, 1.75]);
  expect(layout.connectors).toHaveLength(2);
});

it.each([
  [0, 1],
  [2, 3],
  [6, 4],
])('opens a six-round bracket with %d finished rounds at round %d', (finishedCount, expected) => {
  const matches = buildFullBracket(6).map((match) =>
    match.bracket.round <= finishedCount
      ? { ...match, snapshot: { ...match.snapshot, status: 'final' as const } }
      : match,
  );
  expect(getOpeningRound(matches, 6)).toBe(expected);
});
