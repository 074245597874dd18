import IconEye from "@tabler/icons-react-native/IconEye";

import { Note } from "@/components/ui/note";
import type { CrewProfile } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { CV_LABELS } from "@dailies/client/cvs/labels";

/** Renders only on the signed-in crew member's own profile. */
export function PreviewNotice({ crew }: { crew: CrewProfile }) {
  if (useAccount().id !== crew.userId) return null;
  return <Note icon={IconEye}>{CV_LABELS.previewNote}</Note>;
}
