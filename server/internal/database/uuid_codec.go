package database

import (
	"database/sql/driver"

	"github.com/jackc/pgx/v5/pgtype"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// registerUUIDCodec keeps pgx from converting every uuid.UUID through its text form.
func registerUUIDCodec(typeMap *pgtype.Map) {
	pgxuuid.Register(typeMap)
	typeMap.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
}

// uuidCodec covers scanning, where pgx prefers the sql.Scanner of uuid.UUID to the plans of pgxuuid.
type uuidCodec struct {
	pgxuuid.UUIDCodec
}

// DecodeDatabaseSQLValue returns src unchanged, because uuid.UUID.Scan accepts both wire formats.
func (uuidCodec) DecodeDatabaseSQLValue(_ *pgtype.Map, _ uint32, _ int16, src []byte) (driver.Value, error) {
	if src == nil {
		return nil, nil
	}
	return src, nil
}
