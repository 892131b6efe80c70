export const errorsStrings = {
  network: 'We can’t reach Sideout. Check your connection and try again.',
  unknown: 'Something went wrong on our side. Try again in a moment.',
};
