version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: database
        out: internal/database
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        initialisms: [id, ip, url]
        output_files_suffix: .gen
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_batch_file_name: batch.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        # Enumerations and JSON columns scan straight into the API's types.
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.timestamptz, go_type: time.Time }
          - { db_type: pg_catalog.timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: int4, go_type: int }
          - { db_type: int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: integer, go_type: int }
          - { db_type: integer, nullable: true, go_type: { type: int, pointer: true } }
          - column: users.gender
            go_type: { import: sideout/api, type: Gender, pointer: true }
          - column: teams.discipline
            go_type: { import: sideout/api, type: Discipline }
          - column: team_members.guest_gender
            go_type: { import: sideout/api, type: Gender, pointer: true }
          - column: team_members.role
            go_type: { import: sideout/api, type: MemberRole }
          - column: facilities.surface
            go_type: { import: sideout/api, type: Surface }
          - column: tournaments.discipline
            go_type: { import: sideout/api, type: Discipline }
          - column: tournaments.visibility
            go_type: { import: sideout/api, type: Visibility }
          - column: tournaments.status
            go_type: { import: sideout/api, type: TournamentStatus }
          - column: tournaments.age_category
            go_type: { import: sideout/api, type: AgeCategory }
          - column: tournaments.rules
            go_type: { import: sideout/api, type: MatchRules }
          - column: tournaments.bracket_rules
            go_type: { import: sideout/api, type: MatchRules, pointer: true }
          - column: tournaments.ranking_rule
            go_type: { import: sideout/api, type: RankingRule }
          - column: tournaments.schedule_settings
            go_type: { import: sideout/api, type: ScheduleSettings, pointer: true }
          - column: tournament_participants.role
            go_type: { import: sideout/api, type: TournamentRole }
          - column: enrolments.status
            go_type: { import: sideout/api, type: EnrolmentStatus }
          - column: matches.bracket
            go_type: { import: sideout/api, type: BracketPosition, pointer: true }
          - column: matches.rules
            go_type: { import: sideout/api, type: MatchRules }
          - column: matches.status
            go_type: { import: sideout/api, type: MatchStatus }
          - column: matches.set_scores
            go_type: { import: sideout/api, type: SetScore, slice: true }
          - column: matches.sets_won
            go_type: { import: sideout/api, type: SetScore }
          - column: matches.play
            go_type: { import: sideout/api, type: PlayState, pointer: true }
          - column: matches.winner_side
            go_type: { import: sideout/api, type: Side, pointer: true }
          - column: matches.result_type
            go_type: { import: sideout/api, type: ResultType, pointer: true }
          - column: matches.conceding_side
            go_type: { import: sideout/api, type: ConcedingSide, pointer: true }
          - column: point_events.type
            go_type: { import: sideout/api, type: EventType }
          - column: rejected_logs.events
            go_type: { import: sideout/api, type: PointEvent, slice: true }
          - column: result_decisions.author_side
            go_type: { import: sideout/api, type: Side, pointer: true }
          - column: result_decisions.action
            go_type: { import: sideout/api, type: DecisionAction }
          - column: result_decisions.set_scores
            go_type: { import: sideout/api, type: SetScore, slice: true }
          - column: result_decisions.result_type
            go_type: { import: sideout/api, type: ResultType, pointer: true }
