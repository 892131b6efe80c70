export const navigationStrings = {
  tabs: { discover: 'Discover', myGames: 'My games', myTeams: 'My teams', profile: 'Profile' },
  tabWithTasks: '%{title}, %{count} to do',
  notFound: {
    title: 'Out of bounds',
    message: 'This link doesn’t lead anywhere in Sideout. Check that you have all of it.',
    action: 'Back to the start',
  },
  crash: {
    title: 'Net fault',
    message: 'Something went wrong on this screen. Any points you scored are saved.',
    action: 'Try again',
  },
};
