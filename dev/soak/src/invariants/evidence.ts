import type { Market } from "../market/market";
import { STATUS_TRANSITIONS } from "../transitions";

const NOTIFICATION_MESSAGE_ID_PATTERN =
  /^Message-ID:\s+<(?<notificationId>[\w-]{36})\.(?<userId>[\w-]{36})@/m;

const VIEWS = `
  create view booked_days as
    select bookings.id as booking_id, pencils.job_id, pencils.crew_user_id, unnest(dates) as date
    from bookings join pencils on pencils.id = pencil_id where bookings.status = 'paid';

  -- The users whose notifications are complete: crew, and founders who never left their company
  -- and were never suspended.
  create view recipients as
    select id as user_id, coalesce(company_id, id) as party_id from users
    where deleted_at is null and (role = 'crew' or id not in (
      select user_id from notifications where type = 'account_suspended') and id in (
      select row_id from recorded_changes where table_name = 'users' group by row_id
      having max(id) in (select min(id) from recorded_changes where table_name = 'users' and new_value is not null group by new_value)));`;

function listReceivedMail({ cluster, emailAddresses }: Market): object[] {
  return [...emailAddresses]
    .flatMap((address) => cluster.smtp.listMessages(address))
    .map((message) => NOTIFICATION_MESSAGE_ID_PATTERN.exec(message)?.groups)
    .filter((ids) => ids !== undefined);
}

/** Copies what the provider, the mail server and the clients saw into tables beside the product's. */
export async function storeEvidence(market: Market): Promise<void> {
  const { pool, provider, clock } = market.cluster;
  const createTable = (name: string, columns: string, rows: object[]) =>
    pool.query(
      `create table ${name} as select * from json_to_recordset($1) as records(${columns})`,
      [JSON.stringify(rows)],
    );

  await createTable(
    "provider_payments",
    `id uuid, "bookingId" uuid, status text, "payeePence" bigint, "feePence" bigint`,
    await provider.listLedgerEntries(),
  );
  await createTable(
    "acknowledged_messages",
    `id uuid, "threadId" uuid, "senderUserId" uuid, "clientId" text, text text, sequence int,
     "sentAtTick" float8, "acknowledgedAtTick" float8`,
    market.acknowledgedMessages,
  );
  await createTable(
    "received_mail",
    `"notificationId" uuid, "userId" uuid`,
    listReceivedMail(market),
  );
  await createTable(
    "allowed_transitions",
    "name text",
    STATUS_TRANSITIONS.map((name) => ({ name })),
  );
  await createTable("final_clock", "now timestamptz", [{ now: clock.now() }]);
  await pool.query(VIEWS);
  await pool.query("analyze");
}
