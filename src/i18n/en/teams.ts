export const teamsStrings = {};
