export const enrolmentStrings = {};
