export const liveMatchStrings = {};
