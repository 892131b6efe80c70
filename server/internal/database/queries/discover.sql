-- name: DiscoverTournaments :many
-- The page's ids come from tournaments_discover alone. A box that crosses the 180th meridian has west > east.
WITH candidates AS (
    SELECT id, start_date, compute_distance_km(@lat::float8, @lng::float8, lat, lng)::float8 AS distance_km
    FROM tournaments
    WHERE visibility = 'public' AND status IN ('open', 'running') AND ends_at > @now::timestamptz
        AND lat BETWEEN @south::float8 AND @north::float8
        AND lng >= CASE WHEN @west::float8 <= @east::float8 THEN @west::float8 ELSE -180 END
        AND lng <= CASE WHEN @west::float8 <= @east::float8 THEN @east::float8 ELSE 180 END
        AND (lng >= @west::float8 OR lng <= @east::float8)
        AND start_date >= @after_start_date::date
        AND (sqlc.narg(disciplines)::text[] IS NULL OR discipline = ANY(sqlc.narg(disciplines)::text[]))
        AND (sqlc.narg(age_category)::text IS NULL OR age_category = sqlc.narg(age_category)::text)
        AND (sqlc.narg(has_women_quota)::boolean IS NULL OR (min_women_on_court > 0) = sqlc.narg(has_women_quota)::boolean)
        AND (NOT @has_open_spots::boolean OR (status = 'open' AND confirmed_count < capacity))
    -- The offset stops the planner from inlining the subquery, which would compute each distance three times.
    OFFSET 0
), page AS (
    SELECT id, distance_km FROM candidates
    WHERE distance_km <= @radius_km::float8
        AND (start_date, distance_km, id) > (@after_start_date::date, @after_distance_km::float8, @after_id::uuid)
    ORDER BY start_date, distance_km, id
    LIMIT @row_limit::integer
)
SELECT sqlc.embed(tournaments), sqlc.embed(facilities), page.distance_km
FROM page
JOIN tournaments ON tournaments.id = page.id
JOIN facilities ON facilities.id = tournaments.facility_id
ORDER BY tournaments.start_date, page.distance_km, page.id;
