export const wizardStrings = {};
