import { expect, test } from "vitest";

import document from "../../../packages/api/openapi.json";
import { OPERATIONS } from "../src/operations/registry";

/** Its one-time code comes from the hosted sign-in page, which only a browser uses. */
const EXCLUDED_ROUTES = ["POST /sign-in/app"];

test("every write route has an operation in the soak", () => {
  const operationNames = new Set(OPERATIONS.map(({ name }) => name));
  const writeRoutes = Object.entries(document.paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .filter((route) => !route.startsWith("GET "));

  expect(writeRoutes.filter((route) => !operationNames.has(route))).toEqual(EXCLUDED_ROUTES);
});
