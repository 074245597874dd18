import { Tabs as BaseTabs } from "@base-ui/react/tabs";
import type { ReactNode } from "react";

interface TabsProps<Value> {
  "aria-label": string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onValueChange: (value: Value) => void;
  /** The content of the selected tab. */
  children: ReactNode;
}

export function Tabs<Value extends string>({
  tabs,
  value,
  onValueChange,
  children,
  ...listProps
}: TabsProps<Value>) {
  return (
    <BaseTabs.Root
      value={value}
      onValueChange={(nextValue) => onValueChange(nextValue)}
      className="min-w-0"
    >
      <BaseTabs.List className="mb-3.5 flex gap-6 overflow-x-auto border-b" {...listProps}>
        {tabs.map((tab) => (
          <BaseTabs.Tab
            key={tab.value}
            value={tab.value}
            className="text-muted hover:text-foreground data-active:border-primary data-active:text-foreground min-h-11 shrink-0 border-b-2 border-transparent -outline-offset-2 data-active:font-semibold"
          >
            {tab.label} {tab.count}
          </BaseTabs.Tab>
        ))}
      </BaseTabs.List>
      <BaseTabs.Panel key={value} value={value}>
        {children}
      </BaseTabs.Panel>
    </BaseTabs.Root>
  );
}
