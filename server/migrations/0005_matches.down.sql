DROP TABLE result_decisions, rejected_logs, point_events, matches, pool_teams, pools;
DROP FUNCTION increase_match_version;
