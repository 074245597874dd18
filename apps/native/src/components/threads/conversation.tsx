import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import { useIsFocused } from "expo-router";
import { useMemo, useRef } from "react";
import { FlatList, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { EmptyState } from "@/components/ui/empty-state";
import { ListStatus } from "@/components/ui/list-status";
import { Note } from "@/components/ui/note";
import { useBottomInset } from "@/hooks/use-tab-bar";
import type { ThreadDetail } from "@dailies/api/types.gen";
import { isListEmpty } from "@dailies/client/paging";
import { useCounterpart } from "@dailies/client/pencils/parties";
import { useConversation } from "@dailies/client/threads/conversation";
import { getEmptyThreadText } from "@dailies/client/threads/labels";
import type { MessageRow } from "@dailies/client/threads/message-rows";

import { Composer } from "./composer";
import { MessageBubble } from "./message-bubble";
import { MessagesSkeleton } from "./messages-skeleton";

export function Conversation({ thread }: { thread: ThreadDetail }) {
  const list = useConversation(thread, useIsFocused());
  const emptyText = getEmptyThreadText(useCounterpart(thread).name);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const newestFirst = useMemo(() => [...list.items].reverse(), [list.items]);

  return (
    // The open keyboard covers the bottom inset, so the offset removes that padding.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {isListEmpty(list) ? (
        <View className="flex-1 justify-center overflow-hidden px-5">
          <EmptyState icon={IconMessages} {...emptyText} />
        </View>
      ) : (
        // An inverted list is anchored to the latest message when the keyboard resizes it.
        <FlatList
          ref={listRef}
          inverted
          data={newestFirst}
          renderItem={({ item }) => <MessageBubble row={item} />}
          onEndReached={list.error ? undefined : list.loadMore}
          maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-5 py-3"
          ListFooterComponent={<ListStatus list={list} skeleton={<MessagesSkeleton />} />}
        />
      )}
      <View
        className="border-line gap-2 border-t px-5 pt-2.5"
        style={{ paddingBottom: bottomInset + 10 }}
      >
        {thread.closedReason === null ? (
          <Composer thread={thread} onSend={() => listRef.current?.scrollToOffset({ offset: 0 })} />
        ) : (
          <Note icon={IconInfoCircle}>{thread.closedReason}</Note>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
