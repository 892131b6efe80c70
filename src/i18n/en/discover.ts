export const discoverStrings = {};
