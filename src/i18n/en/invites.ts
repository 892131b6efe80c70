export const invitesStrings = {};
