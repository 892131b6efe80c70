import { commonStrings } from './common';
import { consoleStrings } from './console';
import { dashboardStrings } from './dashboard';
import { discoverStrings } from './discover';
import { enrolmentStrings } from './enrolment';
import { errorsStrings } from './errors';
import { invitesStrings } from './invites';
import { labelsStrings } from './labels';
import { liveMatchStrings } from './live-match';
import { locationStrings } from './location';
import { myGamesStrings } from './my-games';
import { navigationStrings } from './navigation';
import { poolFormatStrings } from './pool-format';
import { profileStrings } from './profile';
import { resultsStrings } from './results';
import { signInStrings } from './sign-in';
import { teamsStrings } from './teams';
import { tournamentStrings } from './tournament';
import { wizardStrings } from './wizard';

export const en = {
  common: commonStrings,
  console: consoleStrings,
  dashboard: dashboardStrings,
  discover: discoverStrings,
  enrolment: enrolmentStrings,
  errors: errorsStrings,
  invites: invitesStrings,
  labels: labelsStrings,
  liveMatch: liveMatchStrings,
  location: locationStrings,
  myGames: myGamesStrings,
  navigation: navigationStrings,
  poolFormat: poolFormatStrings,
  profile: profileStrings,
  results: resultsStrings,
  signIn: signInStrings,
  teams: teamsStrings,
  tournament: tournamentStrings,
  wizard: wizardStrings,
};
