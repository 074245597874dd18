import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

import type { TestAccount } from "@dailies/test/accounts";
import { dumpDatabase, restoreDatabase } from "@dailies/test/dumps";
import { startTestServer, type TestServer } from "@dailies/test/server";

import { getOutputPath } from "../output";
import { createCrewRows, createWorkHistory } from "./crew-rows";
import { createApplicants, createProductionRows } from "./production-rows";
import { collectRecordIds, createCallSheet, createRecords } from "./records";
import { FULL_SIZE, MINIMAL_SIZE, OVERFULL_SIZE, type Size } from "./sizes";
import { createStaffRows } from "./staff-rows";
import { createNewUsers, createUsers, type Users } from "./users";

/** Whom a dataset can sign in, and the ids of its records. */
export interface Manifest {
  users: Partial<Record<keyof Users, TestAccount>>;
  ids: Record<string, string>;
}

async function seedEmpty(server: TestServer): Promise<Manifest> {
  return { users: await createNewUsers(server), ids: {} };
}

async function seedMinimal(server: TestServer): Promise<Manifest> {
  const users = await createUsers(server, MINIMAL_SIZE);
  const records = await createRecords({ server, size: MINIMAL_SIZE, ...users });
  return { users, ids: collectRecordIds(records) };
}

async function seedRows(server: TestServer, size: Size): Promise<Manifest> {
  const users = await createUsers(server, size);
  const seed = { server, size, ...users };
  await createWorkHistory(seed);
  const records = await createRecords(seed);
  await createCrewRows(seed, records);
  // Sends the jobs' alerts before the applicants exist, who would each receive all of them.
  await server.drainTasks();
  const applicants = await createApplicants(seed, records);
  await createProductionRows(seed, records);
  await createStaffRows(seed, records, applicants);
  const callSheet = await createCallSheet(seed, records);
  return { users, ids: { ...collectRecordIds(records), callSheet } };
}

const SEEDERS = {
  /** New accounts and no records. */
  empty: seedEmpty,
  /** One of each record, without optional fields or rows. */
  minimal: seedMinimal,
  full: (server: TestServer) => seedRows(server, FULL_SIZE),
  overfull: (server: TestServer) => seedRows(server, OVERFULL_SIZE),
};

export type DatasetName = keyof typeof SEEDERS;
export const DATASET_NAMES = Object.keys(SEEDERS) as DatasetName[];

/** Builds the dataset through the API, and saves its dump and manifest. */
export async function saveDataset(name: DatasetName): Promise<void> {
  const server = await startTestServer();
  try {
    const manifest = await SEEDERS[name](server);
    await server.drainTasks();
    mkdirSync(getOutputPath("datasets"), { recursive: true });
    writeFileSync(getOutputPath("datasets", `${name}.dump`), dumpDatabase(server.database));
    writeFileSync(getOutputPath("datasets", `${name}.json`), JSON.stringify(manifest));
  } finally {
    await server.stop();
  }
}

/** Restores a saved dataset to a new database. */
export async function restoreDataset(name: DatasetName) {
  const manifestText = readFileSync(getOutputPath("datasets", `${name}.json`), "utf8");
  return {
    manifest: JSON.parse(manifestText) as Manifest,
    database: await restoreDatabase(readFileSync(getOutputPath("datasets", `${name}.dump`))),
  };
}
