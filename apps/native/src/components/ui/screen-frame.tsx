import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset, useHasTabBar } from "@/hooks/use-tab-bar";

import { BackButton } from "./back-button";

export interface ScreenFrameProps {
  /** Replaces the back button, which every screen outside the tabs has by default. */
  topBar?: ReactNode;
  /** The main action, pinned to the bottom edge. Outside the tabs it rises with the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface MeasuredFrameProps extends ScreenFrameProps {
  /** Receives the height that the footer covers above an open keyboard. */
  onFooterHeightChange?: (height: number) => void;
}

export function ScreenFrame({
  topBar,
  footer,
  children,
  onFooterHeightChange,
}: MeasuredFrameProps) {
  const hasTabBar = useHasTabBar();
  const bottomInset = useBottomInset();
  return (
    <View className="bg-background flex-1">
      {!hasTabBar && (topBar ?? <BackButton />)}
      {children}
      {footer && (
        <KeyboardStickyView enabled={!hasTabBar} offset={{ opened: bottomInset }}>
          <View
            className="border-line bg-background gap-2 border-t px-5 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={({ nativeEvent }) =>
              onFooterHeightChange?.(nativeEvent.layout.height - bottomInset)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding() {
  return {
    paddingHorizontal: 20,
    paddingTop: useHasTabBar() ? 20 : 0,
    paddingBottom: useBottomInset() + 24,
  };
}
