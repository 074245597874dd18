import sharp from "sharp";

/** Returns a landscape JPEG with GPS tags. */
export function createPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 900, height: 600, channels: 3, background: "teal" } })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
}

export function readPhotoMetadata(content: Buffer) {
  return sharp(content).metadata();
}
