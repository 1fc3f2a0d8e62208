-- Two visits cannot hold one seat of a specialist at the same time. The last column exempts a visit
-- from the pending row that reserves its new time, so that it can move to an overlapping slot.
ALTER TABLE visits ADD CONSTRAINT visits_no_overlap EXCLUDE USING gist (
  specialist_id WITH =,
  tstzrange(starts_at, ends_at) WITH &&,
  seat_index WITH =,
  (coalesce(moved_visit_id, id)) WITH <>
) WHERE (status <> 'cancelled' AND seat_index IS NOT NULL);
