import { IconChevronLeft } from "@tabler/icons-react";
import { createLink, type LinkComponent } from "@tanstack/react-router";
import type { ComponentProps } from "react";

function BackAnchor({ children, ...props }: ComponentProps<"a">) {
  return (
    <a {...props} className="hover:text-foreground py-3.5 transition-colors">
      <IconChevronLeft aria-hidden className="mr-0.5 -ml-1 inline size-3.5 align-[-3px]" />
      {children}
    </a>
  );
}

const RouterBackLink = createLink(BackAnchor);

/** A link to the parent page, for the `eyebrow` of a `PageHeader`. */
export const BackLink: LinkComponent<typeof BackAnchor> = (props) => (
  <RouterBackLink activeOptions={{ exact: true }} {...props} />
);
