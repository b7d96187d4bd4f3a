-- name: ListProducts :many
SELECT * FROM products WHERE business_id = $1 ORDER BY name, id;

-- name: CreateProduct :one
INSERT INTO products (business_id, name, price_agorot) VALUES ($1, $2, $3) RETURNING *;

-- name: UpdateProduct :one
UPDATE products SET name = $3, price_agorot = $4 WHERE business_id = $1 AND id = $2 RETURNING *;

-- name: DeleteProduct :one
DELETE FROM products WHERE business_id = $1 AND id = $2 RETURNING id;

-- name: ListPunchCardPackages :many
SELECT * FROM punch_card_packages WHERE business_id = $1 ORDER BY name, id;

-- name: CreatePunchCardPackage :one
INSERT INTO punch_card_packages (business_id, id, service_id, name, visit_count, price_agorot, validity_months)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- name: UpdatePunchCardPackage :one
UPDATE punch_card_packages SET service_id = $3, name = $4, visit_count = $5, price_agorot = $6, validity_months = $7
WHERE business_id = $1 AND id = $2
RETURNING *;

-- name: DeletePunchCardPackage :one
DELETE FROM punch_card_packages WHERE business_id = $1 AND id = $2 RETURNING id;
