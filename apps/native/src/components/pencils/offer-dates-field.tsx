import IconCheck from "@tabler/icons-react-native/IconCheck";
import { View } from "react-native";

import { LabelledDayTile } from "@/components/crew/availability-days";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { groupDaysByMonth } from "@dailies/client/crew/availability";
import { type FormField, getFieldError } from "@dailies/client/forms/field";
import { bindAllOfferDays, bindOfferDay, type OfferDay } from "@dailies/client/pencils/offer-terms";
import type { IsoDate } from "@dailies/rules/dates";

function DayCheckbox({ day, field }: { day: OfferDay; field: FormField<IsoDate[]> }) {
  const { name, isSelected, isDisabled, toggleSelected } = bindOfferDay(day, field);
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      haptic="selection"
      disabled={isDisabled}

      onPress={toggleSelected}
    >
      <LabelledDayTile date={day.date} state={day.state} label={day.label} />
      {isSelected && (
        <View className="border-foreground absolute inset-0 items-end rounded-lg border-2">
          <View className="bg-foreground rounded-bl-md">
            <Icon icon={IconCheck} color="background" size={11} />
          </View>
        </View>
      )}
    </Touchable>
  );
}

interface OfferDatesFieldProps {
  field: FormField<IsoDate[]>;
  days: readonly OfferDay[];
  hint: string;
}

export function OfferDatesField({ field, days, hint }: OfferDatesFieldProps) {
  const allDays = bindAllOfferDays(days, field);

  return (
    <Field label={COMMON_LABELS.dates} hint={hint} error={getFieldError(field)}>
      {allDays && (
        <Button
          label={allDays.label}
          variant="secondary"
          size="small"
          className="self-start"
          onPress={allDays.toggleAll}
        />
      )}
      {groupDaysByMonth(days).map((group) => (
        <View key={group.month} className="gap-1.5">
          <Text variant="caption">{group.month}</Text>
          <View className="-m-0.5 flex-row flex-wrap">
            {group.days.map((day) => (
              <View key={day.date} className="min-w-1/4 p-0.5">
                <DayCheckbox day={day} field={field} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Field>
  );
}
