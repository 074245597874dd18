import sharp from "sharp";
import { expect, test } from "vitest";

import { prepareFile } from "../../src/files/prepare";

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

function createRotatedPhoto(): Promise<Buffer> {
  return createImage(40, 20)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

function prepareContent(content: Buffer | string, { acceptsPdf = true } = {}) {
  const resize = { width: 100, height: 100, fit: "inside", withoutEnlargement: true } as const;
  return prepareFile(new Blob([Buffer.from(content)]), { field: "document", acceptsPdf, resize });
}

async function readPreparedMetadata(photo: Buffer) {
  return sharp((await prepareContent(photo)).content).metadata();
}

test("a sideways photo is turned upright", async () => {
  expect(await readPreparedMetadata(await createRotatedPhoto())).toMatchObject({
    width: 20,
    height: 40,
  });
});

test("a photo loses its GPS tags", async () => {
  const photo = await createRotatedPhoto();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await readPreparedMetadata(photo)).exif).toBeUndefined();
});

test("a large PNG becomes a JPEG within the requested size", async () => {
  const metadata = await readPreparedMetadata(await createImage(400, 200).png().toBuffer());
  expect(metadata).toMatchObject({ format: "jpeg", width: 100, height: 50 });
});

test("a photo whose header declares over 100 megapixels is refused", async () => {
  const photo = await createImage(8, 8).jpeg().toBuffer();
  const frameHeaderIndex = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(10_001, frameHeaderIndex + 5);
  photo.writeUInt16BE(10_000, frameHeaderIndex + 7);
  await expect(prepareContent(photo)).rejects.toThrow("100 megapixels");
});

test("a truncated photo is refused", async () => {
  const photo = await createRotatedPhoto();
  await expect(prepareContent(photo.subarray(0, 60))).rejects.toThrow("damaged");
});

test.each([
  ["an empty file", ""],
  ["an SVG image", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])("%s is refused", async (_name, content) => {
  await expect(prepareContent(content)).rejects.toThrow("Choose a JPEG or PNG photo, or a PDF.");
});

test("a PDF is refused where only a photo is accepted", async () => {
  await expect(prepareContent("%PDF-1.4\n", { acceptsPdf: false })).rejects.toThrow("PNG photo.");
});
