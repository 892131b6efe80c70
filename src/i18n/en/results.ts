export const resultsStrings = {
  setScores: {
    missing_set: 'Enter the score of set %{number}',
    set_unfinished: 'Set %{number} isn’t over: it takes %{points} points and a lead of 2',
    set_overplayed: 'Set %{number} would have ended sooner: past %{points}, the lead is exactly 2',
  },
};
