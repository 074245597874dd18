import IconX from "@tabler/icons-react-native/IconX";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMMON_LABELS } from "@dailies/client/common-labels";

import { IconButton } from "./icon-button";
import { Text } from "./text";

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A sheet whose `children` do their own scrolling. */
export function SheetFrame({ title, isOpen, onClose, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  // A modal would stay above a screen that a push or a link opens.
  const isFocused = useIsFocused();
  return (
    <Modal
      aria-label={title}
      visible={isOpen && isFocused}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-black/60" style={{ paddingTop: insets.top }}>
          <Pressable aria-hidden tabIndex={-1} className="min-h-11 grow" onPress={onClose} />
          <View
            className="border-line bg-background max-w-column w-full shrink self-center rounded-t-3xl border border-b-0"
            style={{ paddingBottom: insets.bottom }}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center py-3 pr-2.5 pl-5">
              <Text variant="heading" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton label={COMMON_LABELS.close} icon={IconX} onPress={onClose} />
            </View>
            {children}
            {footer && <View className="border-line gap-2 border-t px-5 pt-3 pb-4">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function Sheet({ children, ...frame }: SheetProps) {
  return (
    <SheetFrame {...frame}>
      <ScrollView
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-5 pb-4"
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}
