version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: store
        out: internal/database/store
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - {
              db_type: uuid,
              nullable: true,
              go_type: { import: github.com/google/uuid, type: UUID, pointer: true },
            }
          - { db_type: timestamptz, go_type: time.Time }
          - {
              db_type: timestamptz,
              nullable: true,
              go_type: { import: time, type: Time, pointer: true },
            }
          - { db_type: date, go_type: cloud.google.com/go/civil.Date }
          - {
              db_type: date,
              nullable: true,
              go_type: { import: cloud.google.com/go/civil, type: Date, pointer: true },
            }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: pg_catalog.int8, go_type: int }
          - { db_type: bigint, go_type: int }
          - { column: recurrence_series.items, go_type: kavua/server/api.AppointmentItemsInput }
          - {
              column: roles.permissions,
              go_type: { import: kavua/server/api, type: Permission, slice: true },
            }
          - { column: '*.language', go_type: kavua/server/api.Language }
          - { column: links.kind, go_type: kavua/server/api.LinkKind }
          - { column: appointments.status, go_type: kavua/server/api.AppointmentStatus }
          - { column: appointment_items.status, go_type: kavua/server/api.AppointmentStatus }
          - { column: appointment_details.status, go_type: kavua/server/api.AppointmentStatus }
          - { column: 'appointment*.source', go_type: kavua/server/api.AppointmentSource }
          - { column: 'appointment*.deposit_status', go_type: kavua/server/api.DepositStatus }
          - {
              column: 'appointment*.cancellation_reason',
              go_type: { import: kavua/server/api, type: CancellationReason, pointer: true },
            }
