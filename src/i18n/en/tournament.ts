export const tournamentStrings = {};
