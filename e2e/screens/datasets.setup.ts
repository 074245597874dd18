import { test } from "@playwright/test";

import { DATASET_NAMES, saveDataset } from "./datasets/datasets";

for (const name of DATASET_NAMES) test(`saves the ${name} dataset`, () => saveDataset(name));
