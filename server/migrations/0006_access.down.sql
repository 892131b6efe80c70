DROP FUNCTION get_confirmer_id, has_tournament_access;
DROP VIEW tournament_participants;
