import type { Template } from "../template";

export const colleagueTemplates = {
  colleague_joined: () => ({
    title: "A colleague has accepted your invitation",
    body: "They now share your company’s jobs, messages and invoices.",
    path: "/colleagues",
    action: "View colleagues",
  }),
  colleague_removed: () => ({
    title: "You have been removed from your company",
    body: "You no longer have access to its jobs, messages or invoices. You can set up your own company, or be invited to another.",
    path: "/company",
    action: "Set up a company",
  }),
  ownership_transferred: () => ({
    title: "You are now your company’s owner",
    body: "The previous owner has left. You can edit the company, and invite and remove colleagues.",
    path: "/colleagues",
    action: "View colleagues",
  }),
} satisfies Record<string, Template>;
