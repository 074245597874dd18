import { expect, test } from "vitest";

import { uploadBadge } from "@dailies/test/badges";
import { requireSuccess } from "@dailies/test/fixtures";

import type { Fixture } from "./fixture";
import { getRow, listProcedureRows } from "./rows";

const SCRIPT = "<script>document.title = 1</script>";

export function defineUploadTests(fixture: Fixture): void {
  const { server } = fixture;
  const { crew, moderator } = fixture.accounts;
  const rows = listProcedureRows(fixture);
  const uploadPhoto = (photo: File) => getRow(rows, "cvs.savePhoto").send(crew.token, { photo });

  test("is refused if it is an SVG", async () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${SCRIPT}</svg>`;

    const { status } = await uploadPhoto(new File([svg], "photo.png", { type: "image/png" }));

    expect(status).toBe(400);
  });

  test("is served without the script if it is a photo", async () => {
    const upload = await uploadPhoto(
      new File([fixture.photo, SCRIPT], "page.html", { type: "text/html" }),
    );

    const { body, headers } = await server.anonymous.get(upload.body.photoUrl);

    expect(headers.get("content-type")).toBe("image/jpeg");
    expect(body.includes(SCRIPT)).toBe(false);
  });

  test("is served in a sandbox, without its own name or type, if it is a PDF", async () => {
    const document = new File([fixture.document, SCRIPT], "page.html", { type: "text/html" });
    const { documentUrl } = await requireSuccess(uploadBadge(crew, { document }));

    const { headers } = await moderator.get(documentUrl);

    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/pdf",
      "content-disposition": 'inline; filename="document.pdf"',
      "content-security-policy": expect.stringContaining("sandbox"),
      "x-content-type-options": "nosniff",
    });
  });
}
