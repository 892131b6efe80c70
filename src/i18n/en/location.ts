export const locationStrings = {
  cityLabel: 'City',
  cityPlaceholder: 'Town or city',
  noCity: 'We can’t find that place. Check the spelling, or try a larger town nearby.',
  useCurrent: 'Use my location',
  openSettings: 'Open settings',
  failures: {
    denied: 'Sideout can’t see your location. Type a city instead.',
    blocked: 'Location is off for Sideout. Type a city, or turn it on in your settings.',
    unavailable: 'We couldn’t find your position. Check that location is on, or type a city.',
  },
  underOneKilometre: 'under 1 km',
  kilometres: '%{distance} km',
};
