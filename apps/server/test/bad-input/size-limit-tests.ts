import { once } from "node:events";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";
import { crc32 } from "node:zlib";

import { describe, expect, test } from "vitest";

import { API_BASE_PATH } from "@dailies/api/http";
import { addDays, listDates } from "@dailies/rules/dates";

import type { Fixture } from "../access/fixture";
import { getOperation, isUpload, splitInput } from "../access/operations";
import { getAllowedAccount, getRow, listProcedureRows } from "../access/rows";
import { buildRefusal, createRowSender, listUploadRowNames } from "./helpers";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function defineSizeLimitTests(fixture: Fixture): void {
  const { server, accounts } = fixture;
  const rows = listProcedureRows(fixture);
  const sendRow = createRowSender(fixture);

  describe("a value", () => {
    const buildDates = (count: number) => ({
      dates: listDates("2027-04-01", addDays("2027-04-01", count - 1)),
    });
    const buildLateDate = (dayCount: number) => ({ dates: [addDays("2029-02-18", dayCount)] });
    const buildRate = (dayRatePence: number) => ({ dayRatePence, grade: "2nd-ac" });
    const buildHire = (dailyHirePence: number) => ({ kit: [{ name: "Monitor", dailyHirePence }] });
    const buildKit = (length: number) => ({
      kit: Array.from({ length }, () => ({ name: "Lens" })),
    });
    const buildMessage = (length: number) => ({ text: "€".repeat(length) });
    const buildDescription = (length: number) => ({ description: "€".repeat(length) });
    const buildPage = (limit: number) => ({ limit });

    describe.each([
      ["jobs.create", "180 dates", buildDates, 180, 181],
      ["jobs.create", "2 years ahead", buildLateDate, 0, 1],
      ["jobs.create", "10,000 characters", buildDescription, 10_000, 10_001],
      ["jobs.create", "£50", buildRate, 50_00, 49_99],
      ["profiles.save", "and £20,000", buildRate, 20_000_00, 20_000_01],
      ["profiles.save", "£0 and £20,000", buildHire, 20_000_00, 20_000_01],
      ["profiles.save", "100 kit items", buildKit, 100, 101],
      ["message:send", "4,000 characters", buildMessage, 4000, 4001],
      ["jobs.list", "1 and 100", buildPage, 100, 101],
    ])("of %s with the limit %j", (rowName, limitText, buildInput, atLimit, pastLimit) => {
      test("is accepted at the limit", async () => {
        expect(await sendRow(rowName, buildInput(atLimit))).toMatchObject({ status: 200 });
      });

      test("is refused past the limit, which is named", async () => {
        expect(await sendRow(rowName, buildInput(pastLimit))).toMatchObject(
          buildRefusal(400, limitText),
        );
      });
    });
  });

  test("the 301st credit is refused, naming the limit", async () => {
    await server.query(
      `insert into credits (id, crew_user_id, title, role, year)
     select gen_random_uuid(), $1, 'Title', 'Role', 2020 from generate_series(2, 299)`,
      [accounts.crew.userId],
    );

    expect((await sendRow("cvs.addCredit")).status).toBe(200);
    expect(await sendRow("cvs.addCredit")).toMatchObject(buildRefusal(409, "300 credits"));
  });

  test("a photo over 100 megapixels is refused from its header alone", async () => {
    const onePixelPng =
      "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";
    const png = Buffer.from(onePixelPng, "base64");
    // The IHDR chunk's width, height and checksum.
    png.writeUInt32BE(10_001, 16);
    png.writeUInt32BE(10_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

    const result = await sendRow("cvs.savePhoto", { photo: new File([png], "photo.png") });

    expect(result).toMatchObject(buildRefusal(400, "100 megapixels"));
  });

  describe("an oversized body", () => {
    const BODY_LIMITS = [
      ["companies.save", "256 KB", 256 * KILOBYTE],
      ["badges.upload", "15 MB", 15 * MEGABYTE],
      ["cvs.savePhoto", "15 MB", 15 * MEGABYTE],
      ["rateMinimums.preview", "2 MB", 2 * MEGABYTE],
      ["calendarSources.preview", "20 MB", 20 * MEGABYTE],
    ] as const;

    /** Never ends the request, so a response shows that the server did not wait for the whole body. */
    async function sendUnfinishedBody(rowName: string, headers: object, sentByteCount: number) {
      const row = getRow(rows, rowName);
      const operation = getOperation(row.route);
      const request = createRequest(
        server.url + API_BASE_PATH + splitInput(operation, row.input).path,
        {
          method: operation.method,
          headers: {
            ...headers,
            authorization: `Bearer ${getAllowedAccount(fixture, row).token}`,
            "content-type": isUpload(operation)
              ? "multipart/form-data; boundary=x"
              : "application/json",
          },
        },
      );
      request.write(Buffer.alloc(sentByteCount));
      const [response] = await once(request, "response");
      const body = await json(response);
      request.destroy();
      return { status: response.statusCode, body };
    }

    test("has a case for every upload route", () => {
      expect(BODY_LIMITS.map(([rowName]) => rowName)).toEqual(
        expect.arrayContaining(listUploadRowNames(fixture)),
      );
    });

    test.each(BODY_LIMITS)(
      "is refused by %s from its declared length",
      async (rowName, limitText, maxBytes) => {
        const result = await sendUnfinishedBody(
          rowName,
          { "content-length": maxBytes + MEGABYTE },
          1,
        );

        expect(result).toMatchObject(buildRefusal(413, `is ${limitText}`));
      },
    );

    test.each([
      ["companies.save", "256 KB", 256 * KILOBYTE + 1],
      ["rateMinimums.preview", "2 MB", 2 * MEGABYTE + 256 * KILOBYTE + 1],
    ])("is refused by %s while it streams", async (rowName, limitText, sentByteCount) => {
      const result = await sendUnfinishedBody(
        rowName,
        { "transfer-encoding": "chunked" },
        sentByteCount,
      );

      expect(result).toMatchObject(buildRefusal(413, `is ${limitText}`));
    });

    test.each([
      ["badges.upload", "document", 15],
      ["cvs.savePhoto", "photo", 15],
      ["calendarSources.preview", "file", 20],
    ])(
      "is not the reason why %s refuses a %s of exactly %i MB",
      async (rowName, field, megabytes) => {
        const file = new File([Buffer.alloc(megabytes * MEGABYTE, "a")], "unreadable");

        const { status, body } = await sendRow(rowName, { [field]: file });

        expect(status).toBe(400);
        expect(body.message).not.toContain("too large");
      },
    );
  });
}
