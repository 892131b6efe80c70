export const myGamesStrings = {};
