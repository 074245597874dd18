import { useState } from "react";

import { listKitOptions } from "../pencils/kit";
import type { DraftOffers } from "./draft-offers";
import type { DraftOffer } from "./grid";

/** The one dialog in which any draft offer's kit is chosen. */
export function useKitEditor({ findDraft, setKit }: DraftOffers) {
  const [openedDraft, openEditor] = useState<DraftOffer | null>(null);
  // Each change replaces the draft object, so the current one is looked up.
  const draft = openedDraft && findDraft(openedDraft.jobId, openedDraft.crew.userId);

  return {
    openEditor,
    closeEditor: () => openEditor(null),
    content: draft && {
      title: `Hire kit from ${draft.crew.displayName}`,
      options: listKitOptions(draft.crew, draft.kitIndexes, (indexes) => setKit(draft, indexes)),
    },
  };
}
