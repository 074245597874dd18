import { useState } from "react";

const DEFAULT_PREVIEW_LENGTH = 400;
const PREVIEW_LINE_COUNT = 8;

/** A shorter remainder takes about as much space as the button that would reveal it. */
const MIN_HIDDEN_LENGTH = 80;

/** Returns the start of a long `text`, ending at a word boundary, or all of a short one. */
export function getTextPreview(text: string, previewLength: number): string {
  const firstLines = text.split("\n", PREVIEW_LINE_COUNT).join("\n");
  const preview = [...firstLines].slice(0, previewLength).join("");
  if (text.length - preview.length < MIN_HIDDEN_LENGTH) return text;
  return `${preview.replace(/[\s.,]+\S*$/, "")}…`;
}

export function useExpandableText(text: string, previewLength = DEFAULT_PREVIEW_LENGTH) {
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = getTextPreview(text, previewLength);
  return {
    visibleText: isExpanded ? text : preview,
    isExpandable: preview !== text,
    isExpanded,
    toggleLabel: isExpanded ? "Show less" : "Read more",
    toggleExpanded: () => setIsExpanded(!isExpanded),
  };
}
