export const dashboardStrings = {};
