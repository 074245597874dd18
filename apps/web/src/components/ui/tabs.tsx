import { type KeyboardEvent, type ReactNode, useEffect, useId, useRef } from "react";

interface TabsProps<Value> {
  "aria-label": string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onValueChange: (value: Value) => void;
  /** The content of the selected tab. */
  children: ReactNode;
}

function moveFocus(event: KeyboardEvent<HTMLElement>): void {
  const tab = event.currentTarget;
  const firstTab = tab.parentElement?.firstElementChild;
  const lastTab = tab.parentElement?.lastElementChild;
  const nextTab = {
    ArrowLeft: tab.previousElementSibling ?? lastTab,
    ArrowRight: tab.nextElementSibling ?? firstTab,
    Home: firstTab,
    End: lastTab,
  }[event.key];
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  if (hasModifier || !(nextTab instanceof HTMLElement)) return;
  event.preventDefault();
  nextTab.focus();
}

/** Scrolls only the tab list. `scrollIntoView` would also move the page. */
function revealTab(tab: HTMLElement | null): void {
  const list = tab?.parentElement;
  if (tab && list) list.scrollLeft = tab.offsetLeft - (list.clientWidth - tab.offsetWidth) / 2;
}

/**
 * The WAI-ARIA tabs pattern, with manual activation. Base UI's tabs would put both homes over their
 * JavaScript budget.
 */
export function Tabs<Value extends string>({
  tabs,
  value,
  onValueChange,
  children,
  ...listProps
}: TabsProps<Value>) {
  const panelId = useId();
  const selectedTabRef = useRef<HTMLButtonElement>(null);
  // Counts load after the labels, and widen the tabs.
  const countsKey = tabs.map((tab) => tab.count).join();
  // oxlint-disable-next-line react/exhaustive-effect-dependencies -- Both change the measured layout.
  useEffect(() => revealTab(selectedTabRef.current), [value, countsKey]);
  return (
    <div className="min-w-0">
      <div
        role="tablist"
        className="relative mb-3.5 flex gap-6 overflow-x-auto border-b"
        {...listProps}
      >
        {tabs.map((tab) => (
          <button
            key={tab.value}
            ref={tab.value === value ? selectedTabRef : undefined}
            type="button"
            role="tab"
            id={`${panelId}-${tab.value}`}
            aria-selected={tab.value === value}
            aria-controls={panelId}
            tabIndex={tab.value === value ? 0 : -1}
            onClick={() => onValueChange(tab.value)}
            onKeyDown={moveFocus}
            className="text-muted hover:text-foreground aria-selected:border-primary aria-selected:text-foreground min-h-11 shrink-0 border-b-2 border-transparent -outline-offset-2 aria-selected:font-semibold"
          >
            {tab.label} {tab.count}
          </button>
        ))}
      </div>
      <div key={value} id={panelId} role="tabpanel" aria-labelledby={`${panelId}-${value}`}>
        {children}
      </div>
    </div>
  );
}
