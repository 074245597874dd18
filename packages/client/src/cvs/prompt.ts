import { useQuery } from "@tanstack/react-query";

import { useClient } from "../context";
import { getPayoutStatusQuery } from "../payouts/queries";
import { getCvQuery } from "./queries";

export const CV_PROMPT = {
  action: "Start your CV",
  description: "Add a photo and your credits. Productions look for them before they pencil.",
};

/** True while the CV is empty. Payout setup comes first, so that Home asks for one thing at a time. */
export function useShouldPromptForCv(): boolean {
  const client = useClient();
  const { data: cv } = useQuery(getCvQuery(client));
  const { data: payouts } = useQuery(getPayoutStatusQuery(client));
  if (!cv || !payouts?.payoutsEnabled) return false;
  return cv.photoUrl === null && cv.bio === "" && cv.credits.length === 0;
}
