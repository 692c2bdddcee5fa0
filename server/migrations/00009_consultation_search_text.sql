-- +goose Up
-- search_text is the whole question, which is the first message, in lower case.
ALTER TABLE consultations ADD COLUMN search_text text NOT NULL DEFAULT '';
UPDATE consultations SET search_text = lower(normalize(questions.text))
FROM (
    SELECT DISTINCT ON (consultation_id) consultation_id, text
    FROM consult_messages ORDER BY consultation_id, serial_number
) AS questions
WHERE questions.consultation_id = consultations.id;

-- +goose Down
ALTER TABLE consultations DROP COLUMN search_text;
