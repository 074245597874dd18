import { fileURLToPath } from "node:url";

import sharp from "sharp";

const ASSETS_URL = new URL("../../../apps/native/assets/", import.meta.url);
const BACKGROUND_COLOR = "#090b0f";
const PRIMARY_COLOR = "#fbd041";
const PENCIL_PATH = "M-7.7 7.7h4l10.5-10.5a2.828 2.828 0 1 0-4-4l-10.5 10.5zM1.8 -5.8l4 4";

/** `extent` is the side of the view box, so a larger value leaves a wider margin. */
const ICONS = [
  { fileName: "icon.png", size: 1024, extent: 30, color: PRIMARY_COLOR, isOpaque: true },
  // Android crops adaptive icons and splash images to a circle of 61% of their width.
  { fileName: "mark.png", size: 1024, extent: 44, color: PRIMARY_COLOR, isOpaque: false },
  { fileName: "notification-icon.png", size: 96, extent: 21, color: "white", isOpaque: false },
];

for (const { fileName, size, extent, color, isOpaque } of ICONS) {
  const viewBox = [-extent / 2, -extent / 2, extent, extent].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <path d="${PENCIL_PATH}" fill="none" stroke="${color}" stroke-width="2" stroke-linejoin="round"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: BACKGROUND_COLOR })
    .toFile(fileURLToPath(new URL(fileName, ASSETS_URL)));
}
