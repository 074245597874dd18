import { useExpandableText } from "@dailies/client/use-expandable-text";

interface ExpandableTextProps {
  text: string;
  /** The number of characters shown while collapsed. */
  previewLength?: number;
  className?: string;
}

export function ExpandableText({ text, previewLength, className }: ExpandableTextProps) {
  const state = useExpandableText(text, previewLength);
  return (
    <div className={className}>
      <p className="whitespace-pre-line">{state.visibleText}</p>
      {state.isExpandable && (
        <button
          type="button"
          aria-expanded={state.isExpanded}
          className="link min-h-7 text-sm pointer-coarse:min-h-11"
          onClick={state.toggleExpanded}
        >
          {state.toggleLabel}
        </button>
      )}
    </div>
  );
}
