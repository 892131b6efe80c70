export { AddGuestRow } from './add-guest-row';
export { GuestSheet } from './guest-sheet';
export { TeamFields, useTeamForm } from './team-form';
