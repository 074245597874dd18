import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { Shoot } from "@dailies/api/types.gen";
import { sortUniqueDates } from "@dailies/rules/dates";
import type { ExpiryHours } from "@dailies/rules/pencils";
import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { readData } from "../http/read-data";
import { listSelectedKit } from "../pencils/kit";
import { describeOfferExpiry } from "../pencils/offer-terms";
import { useNow } from "../time/hooks";
import type { DraftOffer } from "./grid";
import type { ShowResults } from "./results";

export function useDraftOffers(shoot: Shoot, showResults: ShowResults) {
  const { http } = useClient();
  const now = useNow();
  const [storedDrafts, setDrafts] = useState<DraftOffer[]>([]);
  const [expiresInHours, setExpiresInHours] = useState<ExpiryHours>(48);
  // A colleague can cancel a role while its draft is on screen.
  const drafts = storedDrafts.filter(({ jobId }) => shoot.roles.some(({ id }) => id === jobId));
  const offers = drafts.map(({ jobId, crew, dates, kitIndexes }) => ({
    jobId,
    crewUserId: crew.userId,
    dates,
    kit: listSelectedKit(crew, kitIndexes),
  }));
  const dates = sortUniqueDates(drafts.flatMap((draft) => draft.dates));

  const send = useMutation({
    mutationFn: () =>
      readData(
        http.POST("/shoots/{id}/pencils", {
          params: { path: { id: shoot.id } },
          body: { offers, expiresInHours },
        }),
      ),
    onSuccess({ results }) {
      setDrafts([]);
      showResults(results);
    },
  });

  return {
    drafts,
    setDrafts,
    findDraft: (jobId: string, userId: string) =>
      drafts.find((draft) => draft.jobId === jobId && draft.crew.userId === userId),
    removeDraft: (draft: DraftOffer) => setDrafts(drafts.filter((other) => other !== draft)),
    setKit: (draft: DraftOffer, kitIndexes: number[]) =>
      setDrafts(drafts.map((other) => (other === draft ? { ...draft, kitIndexes } : other))),
    expiresInHours,
    setExpiresInHours,
    expiryHint:
      dates.length > 0
        ? describeOfferExpiry({ dates, callTime: shoot.callTime, expiresInHours }, now)
        : "",
    send,
    sendLabel: `Send ${formatCount(drafts.length, "pencil")}`,
  };
}

export type DraftOffers = ReturnType<typeof useDraftOffers>;
