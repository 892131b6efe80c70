-- name: ShareLockTournamentByInviteCode :one
-- The lock orders this against a regeneration, so nobody gains access through a replaced code.
SELECT * FROM tournaments WHERE invite_code = @invite_code FOR SHARE;

-- name: InsertTournamentInvitee :exec
INSERT INTO tournament_invitees (tournament_id, user_id) VALUES (@tournament_id, @user_id) ON CONFLICT DO NOTHING;

-- name: UpdateTournamentInviteCode :exec
UPDATE tournaments SET invite_code = @invite_code WHERE id = @id;

-- name: DeleteTournamentInvitees :exec
DELETE FROM tournament_invitees WHERE tournament_id = @tournament_id;

-- name: GetTournamentWithVenueByInviteCode :one
SELECT sqlc.embed(tournaments), sqlc.embed(facilities)
FROM tournaments JOIN facilities ON facilities.id = tournaments.facility_id
WHERE tournaments.invite_code = @invite_code;
