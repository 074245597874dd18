import type { PencilInput } from "@dailies/api/pencils";
import { findProfile, type ProfileRow } from "@dailies/db/queries/profiles";
import type { KitLine } from "@dailies/rules/pricing";

import type { Context } from "../context";
import { ConflictError } from "../refusal";

/** Prices `requestedKit` from the profile. Each profile item can be hired once. */
export function resolveKitLines(crew: ProfileRow, requestedKit: PencilInput["kit"]): KitLine[] {
  const remainingKit = new Set(
    crew.kit.map((item) => ({ name: item.name, dailyHirePence: item.dailyHirePence ?? 0 })),
  );
  return requestedKit.map(({ name, dailyHirePence }) => {
    const line = [...remainingKit].find(
      (item) =>
        item.name === name && (dailyHirePence === null || item.dailyHirePence === dailyHirePence),
    );
    if (!line) {
      throw new ConflictError(
        "kit_changed",
        `${crew.displayName} does not list “${name}” at that price. Pencil them with the kit that they list now.`,
        "kit",
      );
    }
    remainingKit.delete(line);
    return line;
  });
}

/** Requests each line at its current price, unless several listed items share its name. */
export async function buildKitRequest(
  { db }: Context,
  pencil: { crewUserId: string; kit: KitLine[] },
): Promise<PencilInput["kit"]> {
  const listedKit = (await findProfile(db, pencil.crewUserId))?.kit ?? [];
  return pencil.kit.map(({ name, dailyHirePence }) => {
    const isAmbiguous = listedKit.filter((item) => item.name === name).length > 1;
    return { name, dailyHirePence: isAmbiguous ? dailyHirePence : null };
  });
}
