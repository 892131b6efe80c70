-- name: ListTeamMembers :many
SELECT sqlc.embed(team_members), users.display_name, users.birth_date, users.gender
FROM team_members LEFT JOIN users ON users.id = team_members.user_id
WHERE team_members.team_id = ANY(@team_ids::uuid[])
ORDER BY team_members.joined_at, team_members.id;

-- name: InsertUserMember :exec
INSERT INTO team_members (team_id, user_id) VALUES (@team_id, @user_id::uuid);

-- name: InsertGuestMember :exec
INSERT INTO team_members (team_id, guest_name, guest_birth_date, guest_gender)
VALUES (@team_id, @guest_name::text, @guest_birth_date, @guest_gender);

-- name: UpdateGuestMember :exec
UPDATE team_members
SET guest_name = @guest_name::text, guest_birth_date = @guest_birth_date, guest_gender = @guest_gender
WHERE id = @id;

-- name: UpdateMemberRole :exec
UPDATE team_members SET role = @role WHERE id = @id;

-- name: DeleteMember :exec
DELETE FROM team_members WHERE id = @id;

-- name: DeleteGuestMembers :exec
DELETE FROM team_members WHERE team_id = @team_id AND user_id IS NULL;
