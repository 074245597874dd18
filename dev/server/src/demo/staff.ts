import { RateMinimumInput } from "@dailies/api/rate-minimums";
import { saveRateMinimum } from "@dailies/core/rate-minimums/edit";
import { grantStaffAccess } from "@dailies/db/queries/staff-access";

import { type Demo, getDemoEmail } from "./demo";

export const STAFF_LOGIN = "verifier";

/** Invented figures. The one for 2nd AC is above Callum's rate, which prompts him to raise it. */
const RATE_MINIMUMS = [
  { department: "camera", grade: "1st-ac", minDayRatePence: 300_00 },
  { department: "camera", grade: "2nd-ac", minDayRatePence: 280_00 },
  { department: "sound", grade: "sound-recordist", minDayRatePence: 350_00 },
  { department: "lighting", grade: "gaffer", minDayRatePence: 400_00 },
];

export async function seedStaff({ context, signIn }: Demo): Promise<void> {
  await signIn(STAFF_LOGIN);
  await grantStaffAccess(context.db, getDemoEmail(STAFF_LOGIN), context.clock.now());
}

export async function seedRateMinimums(demo: Demo): Promise<void> {
  const staff = await demo.signIn(STAFF_LOGIN);
  for (const minimum of RATE_MINIMUMS) {
    await saveRateMinimum(
      staff,
      RateMinimumInput.parse({ ...minimum, effectiveFrom: demo.getDate(0) }),
    );
  }
}
