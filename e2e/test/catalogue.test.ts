import { readdirSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { SCREENS_BY_GROUP } from "../screens/catalogue/catalogue";

const LAYOUT_FILE_PATTERN = /(^|\/)(__root|_app|_layout|\+not-found)\.tsx$/;

/** Each of `exemptRoutes` only redirects, or is where a path in the catalogue redirects to. */
const APPS = [
  { surface: "website", directory: "apps/web/src/routes", exemptRoutes: ["/staff", "/suspended"] },
  { surface: "phone", directory: "apps/native/src/app", exemptRoutes: ["/sign-in"] },
];

/** Example: "_app/jobs/$id/index.tsx" and "(app)/jobs/[id]/index.tsx" give "/jobs/[^/]+". */
function toRoutePattern(fileName: string): string {
  const segments = fileName
    .replace(/\.tsx$/, "")
    .split(/[/.]/)
    .filter((segment) => !/^(index$|_|\()/.test(segment))
    .map((segment) => (/^[$[]/.test(segment) ? "[^/]+" : segment));
  return `/${segments.join("/")}`;
}

function listRoutePatterns(directory: string): string[] {
  const path = join(import.meta.dirname, "../..", directory);
  return readdirSync(path, { encoding: "utf8", recursive: true })
    .filter((fileName) => fileName.endsWith(".tsx") && !LAYOUT_FILE_PATTERN.test(fileName))
    .map(toRoutePattern);
}

test.each(APPS)(
  "the screen catalogue covers $directory",
  ({ surface, directory, exemptRoutes }) => {
    const screens = Object.values(SCREENS_BY_GROUP)
      .flat()
      .filter((screen) => (screen.surface ?? surface) === surface);

    const missingRoutes = listRoutePatterns(directory)
      .filter((route) => !exemptRoutes.includes(route))
      .filter((route) => !screens.some(({ path }) => new RegExp(`^${route}(\\?|$)`).test(path)));

    expect(missingRoutes).toEqual([]);
  },
);
