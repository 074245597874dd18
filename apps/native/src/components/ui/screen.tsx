import { type ComponentProps, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useRefreshControl } from "@/hooks/use-refresh-control";

import { ScreenFrame, type ScreenFrameProps, useContentPadding } from "./screen-frame";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

/** The space for the hint or error below the focused input. */
const FIELD_MESSAGE_HEIGHT = 56;

export interface ScreenProps extends ScreenHeaderProps, ScreenFrameProps {}

interface ScrollingScreenProps extends ScreenProps {
  isRefreshable?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>["ref"];
}

export function Screen({
  topBar,
  footer,
  children,
  isRefreshable = true,
  scrollRef,
  ...header
}: ScrollingScreenProps) {
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame topBar={topBar} footer={footer} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // A hardware keyboard can then scroll a screen that has no control in it.
        focusable
        bottomOffset={(footer ? footerHeight : 0) + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={isRefreshable ? refreshControl : undefined}
      >
        <View className="gap-5" style={contentPadding}>
          <ScreenHeader {...header} />
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
