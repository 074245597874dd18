import * as z from "zod";

import { DatabaseUrl, parseEnvironment } from "@dailies/config/environment";
import { createDatabase } from "@dailies/db/client";
import { migrateDatabase } from "@dailies/db/migrate";
import { createPool } from "@dailies/db/pool";
import { grantStaffAccess, revokeStaffAccess } from "@dailies/db/queries/staff-access";

import { exitOnUncaughtError } from "./process";

const Arguments = z.tuple([z.enum(["add", "remove"]), z.email().toLowerCase()]);

exitOnUncaughtError();

const parsedArguments = Arguments.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error("Usage: npm run staff -- add|remove EMAIL");
  process.exit(2);
}
const [action, email] = parsedArguments.data;
const config = parseEnvironment(z.object({ DATABASE_URL: DatabaseUrl }), process.env);

const pool = createPool({
  databaseUrl: config.DATABASE_URL,
  size: 1,
  onConnectionError: (error) => console.error(error.message),
});
await migrateDatabase(pool);
const db = createDatabase(pool);

if (action === "add") {
  await grantStaffAccess(db, email, new Date());
  console.log(`${email} is now staff.`);
} else if (await revokeStaffAccess(db, email, new Date())) {
  console.log(`${email} is no longer staff.`);
} else {
  console.error(`${email} is not staff.`);
  process.exitCode = 1;
}
await pool.end();
