-- name: ListActiveEnrolments :many
SELECT
    sqlc.embed(enrolments),
    sqlc.embed(teams),
    ARRAY(SELECT member_id FROM enrolment_players WHERE enrolment_id = enrolments.id)::uuid[] AS member_ids,
    (team_members.id IS NOT NULL)::boolean AS is_member
FROM enrolments
JOIN teams ON teams.id = enrolments.team_id
LEFT JOIN team_members ON team_members.team_id = teams.id AND team_members.user_id = @user_id::uuid
WHERE enrolments.tournament_id = @tournament_id AND enrolments.status <> 'withdrawn'
ORDER BY enrolments.enrolment_order;

-- name: GetAccessibleEnrolmentTournamentID :one
SELECT tournament_id FROM enrolments WHERE id = @id AND has_tournament_access(tournament_id, @user_id::uuid);

-- name: IsTeamEnrolled :one
SELECT EXISTS (
    SELECT FROM enrolments WHERE tournament_id = @tournament_id AND team_id = @team_id AND status <> 'withdrawn'
);

-- name: ListUsersEnrolledWithOtherTeams :many
SELECT enrolment_players.user_id::uuid
FROM enrolment_players JOIN enrolments ON enrolments.id = enrolment_players.enrolment_id
WHERE enrolment_players.tournament_id = @tournament_id AND enrolments.team_id <> @team_id
    AND enrolment_players.user_id IS NOT NULL;

-- name: IsCaptainOfOtherEnrolledTeam :one
SELECT EXISTS (
    SELECT FROM enrolments JOIN teams ON teams.id = enrolments.team_id
    WHERE enrolments.tournament_id = ANY(@tournament_ids::uuid[]) AND enrolments.status <> 'withdrawn'
        AND teams.captain_id = @user_id::uuid AND teams.id <> @team_id
);

-- name: InsertEnrolment :one
-- A team that withdrew enrols again at the end of the order.
INSERT INTO enrolments (tournament_id, team_id, status) VALUES (@tournament_id, @team_id, @status)
ON CONFLICT (tournament_id, team_id) DO UPDATE
SET status = excluded.status, enrolment_order = DEFAULT, created_at = DEFAULT
RETURNING id;

-- name: InsertOrganizerTeams :exec
WITH inserted_teams AS (
    INSERT INTO teams (name, discipline, is_organizer_added)
    SELECT unnest(@names::text[]), @discipline, true
    RETURNING id, name
)
INSERT INTO enrolments (tournament_id, team_id, status)
SELECT @tournament_id, inserted_teams.id, 'confirmed' FROM inserted_teams
ORDER BY array_position(@names::text[], inserted_teams.name);

-- name: DeleteEnrolmentPlayers :exec
DELETE FROM enrolment_players WHERE enrolment_id = @enrolment_id;

-- name: InsertEnrolmentPlayers :exec
INSERT INTO enrolment_players (enrolment_id, tournament_id, member_id, user_id)
SELECT enrolments.id, enrolments.tournament_id, team_members.id, team_members.user_id
FROM enrolments JOIN team_members ON team_members.team_id = enrolments.team_id
WHERE enrolments.id = @enrolment_id AND team_members.id = ANY(@member_ids::uuid[]);

-- name: ConfirmEnrolment :exec
UPDATE enrolments SET status = 'confirmed' WHERE id = @id;

-- name: WithdrawTeamEnrolments :exec
-- Deleting the selected players lets them enrol with another team.
WITH withdrawn_enrolments AS (
    UPDATE enrolments SET status = 'withdrawn'
    WHERE enrolments.team_id = @team_id AND enrolments.tournament_id = ANY(@tournament_ids::uuid[])
    RETURNING enrolments.id
)
DELETE FROM enrolment_players WHERE enrolment_id IN (SELECT id FROM withdrawn_enrolments);
