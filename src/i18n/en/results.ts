export const resultsStrings = {};
