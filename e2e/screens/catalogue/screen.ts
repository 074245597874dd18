import type { Page } from "@playwright/test";

import type { Surface } from "../../support/surfaces";
import type { Users } from "../datasets/users";

export interface Screen {
  /** Names the tests and the screenshots. */
  name: string;
  /** Omitted for a visitor who is signed out. */
  user?: keyof Users;
  /** A `:name` parameter is replaced by the id that `collectRecordIds` gives that name. */
  path: string;
  /** Omitted for a screen that both surfaces have. */
  surface?: Surface;
  /** The screen needs no data but the account, so it cannot be empty, loading or failed. */
  isStatic?: boolean;
  /** Opens a dialog or sheet once the page at `path` has loaded. */
  openDialog?(page: Page): Promise<void>;
}
