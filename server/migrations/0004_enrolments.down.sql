DROP TABLE enrolment_players, enrolments;
DROP FUNCTION update_confirmed_count;
