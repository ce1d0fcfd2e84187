-- Shifts that touch or overlap were each rounded alone. The server counts cleared ones again as it starts.
UPDATE shifts SET minutes = NULL, hours = NULL
WHERE end_at IS NOT NULL AND NOT deleted AND EXISTS (
  SELECT FROM shifts other
  WHERE other.user_id = shifts.user_id AND other.company_id = shifts.company_id AND other.id <> shifts.id
    AND NOT other.deleted AND other.end_at >= shifts.start_at
    AND other.start_at BETWEEN shifts.start_at - interval '16 hours' AND shifts.end_at);
