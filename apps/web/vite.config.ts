import tailwindcss from "@tailwindcss/vite";
import { tanstackRouter } from "@tanstack/router-plugin/vite";
import react from "@vitejs/plugin-react";
import pdfjsPackage from "pdfjs-dist/package.json" with { type: "json" };
import { defineConfig, type Rolldown } from "vite";
import { compression } from "vite-plugin-compression2";

/**
 * Automatic splitting gives a home page about 80 chunks, which compress badly one by one. A group
 * takes the modules that it matches and their imports, except those in an earlier group.
 */
const CHUNK_GROUPS: Rolldown.CodeSplittingGroup[] = [
  { name: "entry", tags: ["$initial"] },
  // Sign-in needs these too, and must not download the shell for them.
  { name: "primitives", test: /ui.(notice|field-error|control-classes)\.tsx?$/ },
  // The signed-in layout, and what both homes share.
  { name: "shell", test: /(app-layout|job-row|review-prompt|ui.tabs)\.tsx?$/ },
  { name: "crew-home", test: /crew-home\.tsx$/ },
  // What most other pages share, which would otherwise be about thirty small files.
  { name: "fields", test: /ui.(form|text-field)\.tsx$/ },
  { name: "dialogs", test: /ui.(dialog|confirm-popup)\.tsx$/ },
  { name: "forms", test: /(use-api-form|ui.(checkbox|radio-group|unsaved-changes-guard))\.tsx?$/ },
  { name: "schemas", test: /packages.api.src/, minShareCount: 8 },
  { name: "icons", test: /@tabler/, minShareCount: 2 },
];

/** PDF.js imports its image decoders by name, so a versioned directory replaces their hash. */
function getAssetFileName({ names }: Rolldown.PreRenderedAsset): string {
  return names.some((name) => name.endsWith("_nowasm_fallback.js"))
    ? `assets/pdfjs-${pdfjsPackage.version}/[name][extname]`
    : "assets/[name]-[hash][extname]";
}

export default defineConfig({
  plugins: [
    tanstackRouter({ target: "react", autoCodeSplitting: true }),
    react(),
    tailwindcss(),
    compression(),
  ],
  resolve: { tsconfigPaths: true },
  build: {
    rolldownOptions: {
      output: { assetFileNames: getAssetFileName, codeSplitting: { groups: CHUNK_GROUPS } },
    },
  },
});
