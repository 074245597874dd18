import IconStar from "@tabler/icons-react-native/IconStar";
import IconStarFilled from "@tabler/icons-react-native/IconStarFilled";
import { View } from "react-native";

import { type BoundFieldProps, Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { getFieldError } from "@dailies/client/forms/field";
import { formatStars, STAR_OPTIONS } from "@dailies/client/reviews/labels";

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return isFilled ? (
    <Icon icon={IconStarFilled} color="primary" size={size} />
  ) : (
    <Icon icon={IconStar} size={size} />
  );
}

export function Stars({ stars }: { stars: number }) {
  return (
    <View accessible role="img" aria-label={formatStars(stars)} className="flex-row gap-0.5">
      {STAR_OPTIONS.map(({ value }) => (
        <Star key={value} isFilled={value <= stars} size={14} />
      ))}
    </View>
  );
}

export function StarsField({ field, label, hint }: BoundFieldProps<number>) {
  return (
    <Field label={label} hint={hint} error={getFieldError(field)}>
      <View role="radiogroup" aria-label={label} className="-ml-2 flex-row">
        {STAR_OPTIONS.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === field.state.value}
            haptic="selection"
            className="size-14 items-center justify-center"
            onPress={() => field.handleChange(option.value)}
          >
            <Star isFilled={option.value <= field.state.value} size={38} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
