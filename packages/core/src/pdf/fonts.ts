import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import type * as Fontkit from "fontkit";

declare global {
  namespace PDFKit.Mixins {
    /** pdfkit accepts a fontkit font, which its type definitions omit. */
    interface PDFFont {
      font(source: FontFile): this;
    }
  }
}

type FontFile = Fontkit.Font | Fontkit.FontCollection;

export type FontVariant = "regular" | "strong" | "display";

/** Font files as module specifiers. A missing variant falls back to the one before it. */
interface FontFamily {
  regular: string;
  strong?: string;
  display?: string;
}

function getGoogleFontSpecifier(familyName: string, weight = "400Regular"): string {
  const packageName = familyName.toLowerCase().replaceAll(" ", "-");
  return `@expo-google-fonts/${packageName}/${weight}/${familyName.replaceAll(" ", "")}_${weight}.ttf`;
}

function defineGoogleFamily(familyName: string, strongWeight = "600SemiBold"): FontFamily {
  return {
    regular: getGoogleFontSpecifier(familyName),
    strong: getGoogleFontSpecifier(familyName, strongWeight),
  };
}

const BRAND_FAMILY = {
  ...defineGoogleFamily("DM Sans"),
  display: getGoogleFontSpecifier("DM Serif Display"),
};

/** A grapheme is drawn in the family of the first pattern that it matches. */
const FAMILIES: [RegExp, FontFamily][] = [
  [/^(?![ĈĉĜĝĤĥĴĵĸŉŜŝŦŧ])[ -ž–—‘’“”•…€™−]$/u, BRAND_FAMILY],
  [/\p{Emoji}/u, defineGoogleFamily("Noto Emoji")],
  [
    /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{scx=Devanagari}\u2010-\u20bf]/u,
    defineGoogleFamily("Noto Sans"),
  ],
  // Noto Sans Arabic draws dots as separate glyphs, so text copied from the PDF would be wrong.
  [/\p{scx=Arabic}/u, defineGoogleFamily("IBM Plex Sans Arabic")],
  [/\p{sc=Hebrew}/u, defineGoogleFamily("Noto Sans Hebrew")],
  [/\p{sc=Bengali}/u, defineGoogleFamily("Noto Sans Bengali")],
  [/\p{sc=Gujarati}/u, defineGoogleFamily("Noto Sans Gujarati")],
  [/\p{sc=Gurmukhi}/u, defineGoogleFamily("Noto Sans Gurmukhi")],
  [/\p{sc=Tamil}/u, defineGoogleFamily("Noto Sans Tamil")],
  [/\p{sc=Thai}/u, defineGoogleFamily("Noto Sans Thai")],
  [/\p{sc=Hangul}/u, defineGoogleFamily("Nanum Gothic", "700Bold")],
  [
    /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff01-\uff5e]/u,
    defineGoogleFamily("Noto Sans SC"),
  ],
  [/[←↑→↓≈≠≤≥№✓★☆●○■□▲▼]/u, defineGoogleFamily("Noto Sans SC")],
];

/** Has a low-resolution glyph for every character of the Basic Multilingual Plane. */
const LAST_RESORT_FAMILY: FontFamily = {
  regular: "@fontsource/unifont/files/unifont-latin-400-normal.woff",
};

/** Returns the specifier of the font that draws `grapheme`. */
export function selectFont(grapheme: string, variant: FontVariant): string {
  const family = FAMILIES.find(([pattern]) => pattern.test(grapheme))?.[1] ?? LAST_RESORT_FAMILY;
  return family[variant] ?? family.strong ?? family.regular;
}

const require = createRequire(import.meta.url);
const fontsBySpecifier = new Map<string, FontFile>();

/** Documents share each font, because decoding its tables takes longer than drawing a document. */
export function loadFont(specifier: string): FontFile {
  let font = fontsBySpecifier.get(specifier);
  if (!font) {
    // Loaded on first use, so that an idle server does not hold fontkit in memory.
    const fontkit: typeof Fontkit = require("fontkit");
    font = fontkit.create(readFileSync(require.resolve(specifier)));
    fontsBySpecifier.set(specifier, font);
  }
  return font;
}
