-- name: ListUnfinishedOrganizedTournaments :many
SELECT * FROM tournaments
WHERE organizer_id = @user_id::uuid AND status IN ('draft', 'open', 'running')
ORDER BY start_date, id;

-- name: ListTeamsInRunningTournamentsOfOthers :many
SELECT enrolments.team_id FROM enrolments JOIN tournaments ON tournaments.id = enrolments.tournament_id
WHERE enrolments.team_id = ANY(@team_ids::uuid[]) AND enrolments.status <> 'withdrawn'
    AND tournaments.status = 'running' AND tournaments.organizer_id <> @user_id::uuid;

-- name: LockUnfinishedTournamentsOfUser :many
SELECT id FROM tournaments
WHERE status IN ('draft', 'open', 'running') AND id IN (
    SELECT tournament_id FROM tournament_participants
    WHERE tournament_participants.user_id = @user_id::uuid AND tournament_participants.role <> 'invitee'
)
ORDER BY id
FOR NO KEY UPDATE;

-- name: LockTeamsOfMember :exec
SELECT teams.id FROM teams JOIN team_members ON team_members.team_id = teams.id
WHERE team_members.user_id = @user_id::uuid
ORDER BY teams.id
FOR NO KEY UPDATE OF teams;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR UPDATE;

-- name: ReleaseMatchesOfScorer :exec
UPDATE matches SET scorer_id = NULL, scoring_device_id = NULL, scoring_epoch = scoring_epoch + 1
WHERE scorer_id = @user_id::uuid;

-- name: DeleteUnusedPrivateFacilities :exec
DELETE FROM facilities
WHERE created_by = @user_id::uuid AND NOT is_public AND NOT EXISTS (
    SELECT FROM courts JOIN tournament_courts ON tournament_courts.court_id = courts.id
    WHERE courts.facility_id = facilities.id
);

-- name: DeleteSignInCodeRequests :exec
DELETE FROM sign_in_code_requests WHERE email = @email;

-- name: DeleteUser :exec
-- The foreign keys delete the user's sessions and memberships, and anonymise what the user recorded.
DELETE FROM users WHERE id = @id;
