import { router } from "expo-router";

import { Text } from "@/components/ui/text";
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
      className="-my-3.5 min-h-11 min-w-11 justify-center px-1.5"
      onPress={() => openReportScreen(subject)}
    >
      <Text variant="caption" className="text-xs underline">
        Report
      </Text>
    </Touchable>
  );
}
