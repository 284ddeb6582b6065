-- Rows in the schema of migration 0001_accounts. Later migrations must accept this file unchanged.

insert into users (id, email, display_name, units, preferred_dealer, created_at, updated_at, field_updated_at)
values ('11111111-1111-4111-8111-111111111111', 'owner@example.com', 'Skipper', 'nautical', null,
        '2026-06-01T10:00:00Z', '2026-06-01T10:00:00Z', '{}');

insert into sessions (token_hash, user_id, last_used_at)
values (encode(sha256('stored-token'), 'hex'), '11111111-1111-4111-8111-111111111111', now());

insert into products (id, user_id, model, serial, kind, battery_capacity_kwh, nominal_kw, control_fw,
                      added_at, updated_at, field_updated_at, is_deleted)
values ('22222222-2222-4222-8222-222222222222', '11111111-1111-4111-8111-111111111111', 'Leeway 6',
        'AB12CD34', 'outboard', 5.4, 6, '2.3.1', '2026-06-01T10:00:00Z', '2026-06-01T10:00:00Z', '{}', false);

insert into collection_revisions (user_id, collection)
values ('11111111-1111-4111-8111-111111111111', 'trips');

insert into synced_records (collection, id, user_id, updated_at, json)
values ('trips', '33333333-3333-4333-8333-333333333333', '11111111-1111-4111-8111-111111111111',
        '2026-06-01T10:00:00Z',
        '{"id":"33333333-3333-4333-8333-333333333333","name":"Island loop",
          "waypoints":[{"lat":47.69,"lon":9.27},{"lat":47.7,"lon":9.2}],"distanceKm":5.4,"estKWh":1.1,
          "createdAt":"2026-06-01T10:00:00.000Z","updatedAt":"2026-06-01T10:00:00.000Z"}');
