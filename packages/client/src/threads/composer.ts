import { useState } from "react";
import { v4 as uuidv4 } from "uuid";

import { MessageInput } from "@dailies/api/threads";

import { useThreadsContext } from "./provider";

const STORAGE_FULL_MESSAGE =
  "This device has no space to save the message. Free some and try again.";

/** Holds the message being typed. It is stored as a draft, so leaving the screen loses nothing. */
export function useComposer(threadId: string, onSend: () => void) {
  const { outbox, storage } = useThreadsContext();
  const [text, setText] = useState(() => storage.getDraft(threadId));
  const [error, setError] = useState<string>();
  const canSend = text.trim() !== "";

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
    storage.saveDraft(threadId, nextText);
  }

  function sendMessage(): void {
    if (!canSend) return;
    const input = MessageInput.safeParse({ threadId, clientId: uuidv4(), text });
    if (!input.success) return setError(input.error.issues[0]?.message);
    try {
      outbox.enqueue(input.data);
    } catch {
      return setError(STORAGE_FULL_MESSAGE);
    }
    changeText("");
    onSend();
  }

  return { text, error, canSend, changeText, sendMessage };
}
