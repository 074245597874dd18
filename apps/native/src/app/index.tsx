import IconCalendarCheck from "@tabler/icons-react-native/IconCalendarCheck";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconCoinPound from "@tabler/icons-react-native/IconCoinPound";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { DayLegend } from "@/components/ui/day-legend";
import { DayTile } from "@/components/ui/day-tile";
import { Icon } from "@/components/ui/icon";
import { Note } from "@/components/ui/note";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { Text } from "@/components/ui/text";
import { useSession } from "@/sessions/session";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import type { DayState } from "@dailies/rules/availability";
import { WEEKDAY_NAMES } from "@dailies/rules/date-format";

const ILLUSTRATED_WEEK: DayState[] = [
  "free",
  "pencilled",
  "pencilled",
  "booked",
  "booked",
  "free",
  "unavailable",
];

export default function WelcomeScreen() {
  const { signIn } = useSession();
  const codeRequest = useMutation({
    mutationFn: signIn.requestCode,
    onSuccess(code) {
      if (code !== null) router.navigate({ pathname: "/sign-in", params: { code } });
    },
  });

  return (
    <ScreenFrame
      topBar={
        <View className="flex-row items-center gap-2 px-5 pt-5">
          <Icon icon={IconPencil} color="primary" size={28} />
          <Text variant="heading" className="text-3xl">
            {COMMON_LABELS.appName}
          </Text>
        </View>
      }
      footer={
        <>
          <Button
            label="Sign in or join"
            isPending={codeRequest.isPending}
            onPress={codeRequest.mutate}
          />
          <Text variant="caption" className="py-1 text-center">
            We e-mail you a code, so there’s no password. Signing in accepts the terms of use.
          </Text>
        </>
      }
    >
      <ScrollView contentContainerClassName="grow justify-center gap-8 p-5">
        <View className="gap-2">
          <Text variant="eyebrow">UK film, TV and event crew</Text>
          <Text variant="title" role="heading" className="text-[44px] leading-[50px]">
            From first pencil to paid booking
          </Text>
        </View>
        <View aria-hidden className="gap-3">
          <View className="flex-row gap-[5px]">
            {ILLUSTRATED_WEEK.map((state, index) => (
              <DayTile
                key={index}
                state={state}
                text={WEEKDAY_NAMES[index]?.[0]}
                className="h-12 flex-1"
              />
            ))}
          </View>
          <DayLegend />
        </View>
        <View className="gap-3">
          <Note icon={IconCalendarCheck}>See who’s free before you ask.</Note>
          <Note icon={IconClock}>Every pencil has a clear expiry.</Note>
          <Note icon={IconCoinPound}>Free for crew, who keep their full rate.</Note>
        </View>
        <View className="-my-4 flex-row flex-wrap justify-center">
          <Button
            label={SCREEN_TITLES.privacy}
            role="link"
            variant="ghost"
            size="small"
            onPress={() => router.navigate("/privacy")}
          />
          <Button
            label={SCREEN_TITLES.terms}
            role="link"
            variant="ghost"
            size="small"
            onPress={() => router.navigate("/terms")}
          />
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
