-- name: GetFormQuestions :one
SELECT questions FROM form_templates WHERE business_id = $1 AND version = $2;

-- name: CreateFormTemplate :one
WITH updated AS (
    UPDATE businesses SET form_version = form_version + 1 WHERE businesses.id = @business_id
    RETURNING businesses.id, form_version
)
INSERT INTO form_templates (business_id, version, questions)
SELECT updated.id, updated.form_version, @questions FROM updated
RETURNING version;

-- name: CreateSignedForm :exec
INSERT INTO signed_forms (
    business_id, client_id, template_version, answers, health_alerts, signature_key, pdf_key, signed_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: ListSignedForms :many
SELECT * FROM signed_forms
WHERE signed_forms.business_id = @business_id AND signed_forms.client_id = @client_id
    AND (sqlc.narg(cursor)::uuid IS NULL OR sort_index < (
        SELECT previous.sort_index FROM signed_forms AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
ORDER BY sort_index DESC
LIMIT @row_limit::int;

-- name: RefreshClientFormStatus :exec
UPDATE clients SET
    signed_form_version = latest.template_version,
    has_health_alert = latest.health_alerts <> '[]',
    is_form_requested = false
FROM (
    SELECT template_version, health_alerts FROM signed_forms
    WHERE signed_forms.client_id = @id ORDER BY sort_index DESC LIMIT 1
) AS latest
WHERE clients.business_id = @business_id AND clients.id = @id;

-- name: MarkFormRequested :exec
UPDATE clients SET is_form_requested = true WHERE business_id = $1 AND id = $2;
