import IconFlag from "@tabler/icons-react-native/IconFlag";
import { router } from "expo-router";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { getReportLabel, type ReportSubject } from "@dailies/client/reports/labels";

export function openReportScreen({ subjectType, subjectId }: ReportSubject): void {
  router.push({ pathname: "/report", params: { subjectType, subjectId } });
}

/** Sits in a line of small text. The negative margin offsets its 44-point target. */
export function ReportLink(subject: ReportSubject) {
  return (
    <Touchable
      role="button"
      aria-label={getReportLabel(subject.subjectType)}
      className="-mx-2 -my-3.5 min-h-11 w-11 items-center justify-center"
      onPress={() => openReportScreen(subject)}
    >
      <Icon icon={IconFlag} size={16} />
    </Touchable>
  );
}
