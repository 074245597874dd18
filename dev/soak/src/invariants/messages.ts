import { type Invariants, selectDifferences } from "./invariant";

export const messageInvariants = {
  // Deleting an account replaces each `client_id` with the message's id.
  "Every acknowledged message is stored once, as acknowledged": `
    select acknowledged.id from acknowledged_messages acknowledged
    join users on users.id = "senderUserId"
    left join messages on (sender_user_id, thread_id) = ("senderUserId", "threadId")
      and client_id in ("clientId", acknowledged.id::text)
    where (messages.id, messages.sequence) is distinct from (acknowledged.id, acknowledged.sequence)
      or (messages.text <> acknowledged.text and deleted_at is null)`,

  "A message follows every message that was acknowledged before it was sent": `
    select earlier.id as earlier_id, later.id as later_id
    from acknowledged_messages earlier join acknowledged_messages later using ("threadId")
    where earlier."acknowledgedAtTick" < later."sentAtTick" and earlier.sequence > later.sequence`,

  "Message sequences have no gap or repeat": selectDifferences(
    "select id, generate_series(1, last_sequence) as sequence from threads",
    "select thread_id, sequence from messages",
  ),
} satisfies Invariants;
