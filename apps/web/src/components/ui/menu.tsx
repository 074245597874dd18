import { Menu as BaseMenu } from "@base-ui/react/menu";
import type { Icon } from "@tabler/icons-react";
import type { ReactElement, ReactNode } from "react";

import { cn } from "@/lib/cn";

import { OPTION_CLASSES, OPTION_LIST_CLASSES, POPUP_CLASSES } from "./control-classes";

export function Menu({ trigger, children }: { trigger: ReactElement; children: ReactNode }) {
  return (
    <BaseMenu.Root>
      <BaseMenu.Trigger render={trigger} />
      <BaseMenu.Portal>
        <BaseMenu.Positioner align="end" sideOffset={6}>
          <BaseMenu.Popup className={cn(POPUP_CLASSES, OPTION_LIST_CLASSES, "min-w-48")}>
            {children}
          </BaseMenu.Popup>
        </BaseMenu.Positioner>
      </BaseMenu.Portal>
    </BaseMenu.Root>
  );
}

interface MenuItemProps extends Omit<BaseMenu.Item.Props, "className"> {
  icon?: Icon;
  isDestructive?: boolean;
}

/** Takes `onClick`, or `render={<Link />}` to navigate. */
export function MenuItem({ icon: ItemIcon, isDestructive, children, ...props }: MenuItemProps) {
  return (
    <BaseMenu.Item className={cn(OPTION_CLASSES, isDestructive && "text-danger")} {...props}>
      {ItemIcon && <ItemIcon aria-hidden />}
      {children}
    </BaseMenu.Item>
  );
}
