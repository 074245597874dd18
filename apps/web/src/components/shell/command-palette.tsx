import { Dialog } from "@base-ui/react/dialog";
import { IconSearch } from "@tabler/icons-react";
import { type NavigateOptions, useNavigate } from "@tanstack/react-router";
import { Command } from "cmdk";
import { useState } from "react";

import { OPTION_CLASSES, POPUP_CLASSES } from "@/components/ui/control-classes";
import { cn } from "@/lib/cn";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { LIMITS } from "@dailies/rules/limits";

import { useCommandGroups } from "./use-command-groups";

export default function CommandPalette({ onClose }: { onClose: () => void }) {
  const navigate = useNavigate();
  const [query, setQuery] = useState("");
  const { groups, emptyText } = useCommandGroups(query.trim());

  function openLink(link: NavigateOptions) {
    onClose();
    void navigate(link);
  }

  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Backdrop className="fixed inset-0 bg-black/70" />
        <Dialog.Popup
          aria-label="Search Dailies"
          className={cn(POPUP_CLASSES, "fixed inset-x-3 top-3 mx-auto max-w-xl sm:top-[14dvh]")}
        >
          <Command label="Search Dailies" shouldFilter={false} vimBindings={false} loop>
            <div className="flex items-center gap-3 border-b px-4">
              <IconSearch aria-hidden className="text-muted size-4.5 shrink-0" />
              <Command.Input
                value={query}
                onValueChange={setQuery}
                maxLength={LIMITS.nameLength}
                placeholder="Search or jump to…"
                className="placeholder:text-muted h-13 min-w-0 flex-1 text-base outline-none"
              />
              <Dialog.Close className="eyebrow text-muted min-h-11">
                {COMMON_LABELS.close}
              </Dialog.Close>
            </div>
            <output className="text-muted block py-12 text-center empty:p-0">
              {groups.length === 0 && emptyText}
            </output>
            <Command.List
              hidden={groups.length === 0}
              className="max-h-[min(26rem,60dvh)] scroll-py-2 overflow-y-auto p-1.5"
            >
              {groups.map(({ heading, commands }) => (
                <Command.Group
                  key={heading}
                  value={heading}
                  heading={
                    <span className="eyebrow text-muted block px-2.5 pt-2.5 pb-1.5">{heading}</span>
                  }
                >
                  {commands.map(({ id, label, detail, icon: CommandIcon, link }) => (
                    <Command.Item
                      key={id}
                      value={id}
                      onSelect={() => openLink(link)}
                      className={cn(
                        OPTION_CLASSES,
                        "aria-selected:bg-raised data-disabled:opacity-100",
                      )}
                    >
                      <CommandIcon aria-hidden className="text-muted" />
                      <span className="flex-1 truncate">{label}</span>
                      <span className="text-muted max-w-1/2 truncate text-xs">{detail}</span>
                    </Command.Item>
                  ))}
                </Command.Group>
              ))}
            </Command.List>
          </Command>
        </Dialog.Popup>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
