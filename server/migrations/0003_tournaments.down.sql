DROP TABLE tournament_invitees, tournament_courts, tournaments, courts, facilities;
