// The sync hot path. Each statement is named, so PostgreSQL parses it once per connection.
import { MAX_ACCOUNT_BYTES, MAX_READ_BYTES } from "./recordStore";

/** The size of the records that precede a row in `order`. */
function selectByteOffset(order: string): string {
  return `sum(byte_count) over (order by ${order} rows unbounded preceding) - byte_count as byte_offset`;
}

export const FIND_RECORDS = {
  name: "find_records",
  text: `
    select record, accepted_writes as "acceptedWrites", revision, byte_count as "byteCount"
    from (
      select stored.*, ${selectByteOffset("ordinality")}
      from unnest($2::text[], $3::uuid[]) with ordinality as requested (kind, id)
      cross join lateral (
        select * from records
        where account_id = $1 and kind = requested.kind and id = requested.id
        limit 1 -- Forces one primary key lookup per record, whatever the table's statistics.
      ) as stored
    ) as found where byte_offset < ${MAX_READ_BYTES}`,
};

/**
 * The account's row stays locked until commit. Commit numbers therefore become visible in
 * ascending order, and a push that waited for an account deletion inserts nothing.
 */
export const COMPARE_AND_SET = {
  name: "compare_and_set_records",
  text: `
    with account as materialized (
      select last_commit_number, stored_bytes >= ${MAX_ACCOUNT_BYTES} as is_full
      from accounts where id = $1 for no key update
    ), writes as materialized (
      select * from json_to_recordset($3) as writes (ordinal integer, kind text, id uuid,
        revision integer, "sortDate" date, "isDeleted" boolean, "byteCount" integer,
        "addedBytes" integer, record json, "acceptedWrites" json)
    ), written as (
      insert into records (account_id, kind, id, commit_number, revision, sort_date, is_deleted,
        byte_count, record, accepted_writes)
      select $1, kind, id, last_commit_number + ordinal, revision, "sortDate", "isDeleted",
        "byteCount", record, "acceptedWrites"
      from account, writes where not is_full or "addedBytes" <= 0
      on conflict (account_id, kind, id) do update set
        commit_number = excluded.commit_number, revision = excluded.revision,
        sort_date = excluded.sort_date, is_deleted = excluded.is_deleted,
        byte_count = excluded.byte_count, record = excluded.record,
        accepted_writes = excluded.accepted_writes
      where records.revision = excluded.revision - 1
      returning kind, id
    )
    update accounts set last_commit_number = accounts.last_commit_number + $2,
      stored_bytes = stored_bytes
        + (select coalesce(sum("addedBytes"), 0) from writes join written using (kind, id))
    from account where id = $1
    returning (select coalesce(json_agg(written), '[]') from written) as keys, is_full as "isFull"`,
};

/**
 * Each input detects one kind of restore: into another cluster, as a copy of the database, from a
 * dump, to a point in time (the WAL timeline), and declared by the operator.
 */
const DATABASE_EPOCH = `
  left(md5(concat_ws(':',
    (select system_identifier from pg_control_system()),
    (select oid from pg_database where datname = current_database()),
    to_regclass('accounts')::oid,
    left(pg_walfile_name(pg_current_wal_lsn()), 8),
    (select extract(epoch from max(restored_at)) from restores)
  )), 16)`;

const EPOCH = `${DATABASE_EPOCH} || left(md5(accounts.sync_epoch::text), 16)`;

export const READ_DATABASE_EPOCH = {
  name: "read_database_epoch",
  text: `select ${DATABASE_EPOCH} as epoch`,
};

/** Returns one row per record, or a single row without a record if there are no changes. */
export const LIST_CHANGES = {
  name: "list_changes",
  text: `
    with account as materialized (
      select ${EPOCH} as epoch,
        (select coalesce(max(commit_number), 0) from records where account_id = $1) as latest_number
      from accounts where id = $1
    ), changes as (
      select commit_number, record, ${selectByteOffset("commit_number")}
      from records where account_id = $1 and commit_number > $2
      order by commit_number limit $3
    )
    select epoch, latest_number::float8 as "latestCommitNumber",
      commit_number::float8 as "commitNumber", record::text as json
    from account left join changes on byte_offset < $4
    order by commit_number`,
};

export const LIST_LIVE_RECORDS = {
  name: "list_live_records",
  text: `
    select sort_date::text as "sortDate", id, record::text as json, byte_count as "byteCount"
    from (
      select sort_date, id, record, byte_count, ${selectByteOffset("sort_date, id")} from records
      where account_id = $1 and kind = $2 and not is_deleted
        and sort_date between $3 and $5 and (sort_date, id) >= ($3, $4)
      order by sort_date, id limit $6
    ) as page where byte_offset < ${MAX_READ_BYTES} order by sort_date, id`,
};

export const LIST_LATEST_RECORDS = {
  name: "list_latest_records",
  text: `
    select record::text as json from (
      select sort_date, id, record, ${selectByteOffset("sort_date desc, id desc")} from records
      where account_id = $1 and kind = $2 and not is_deleted
      order by sort_date desc, id desc limit $3
    ) as page where byte_offset < ${MAX_READ_BYTES} order by sort_date desc, id desc`,
};
