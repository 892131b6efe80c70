export const signInStrings = {};
