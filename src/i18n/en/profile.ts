export const profileStrings = {};
