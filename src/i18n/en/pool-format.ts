export const poolFormatStrings = {
  poolCount: 'Pools',
  poolSize: '%{size} teams each',
  singlePool: 'Everyone plays everyone',
  advancePerPool: 'Go through',
  advanceHint: 'From each pool',
  noBracket: 'No bracket: the pool winner is champion',
  poolCountRange: 'Enter %{min} to %{max} for %{teamCount} teams',
  singlePoolOnly: '%{teamCount} teams make 1 pool',
  advanceRange: 'Enter 1 to %{max} teams',
};
