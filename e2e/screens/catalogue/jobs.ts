import type { Screen } from "./screen";

export const JOB_SCREENS: Screen[] = [
  { name: "production-home", user: "production", path: "/home" },
  { name: "post-job", user: "production", path: "/jobs/new", isStatic: true },
  { name: "edit-job", user: "production", path: "/jobs/:job/edit" },
  { name: "draft-job", user: "production", path: "/jobs/:draftJob" },
  { name: "filled-job", user: "production", path: "/jobs/:filledJob" },
  { name: "suggested-crew", user: "production", path: "/jobs/:job" },
  { name: "applicants", user: "production", path: "/jobs/:job?tab=applicants" },
  { name: "job-pencils", user: "production", path: "/jobs/:job?tab=pencils" },
  { name: "find-crew", user: "production", path: "/crew" },
  {
    name: "find-crew-without-results",
    user: "production",
    path: "/crew?query=Nobody",
    surface: "website",
  },
  { name: "crew-profile", user: "production", path: "/crew/:crew?jobId=:job" },
  { name: "crew-list", user: "production", path: "/crew-list" },
  { name: "job-choice", user: "production", path: "/pencils/new?userId=:crew", surface: "phone" },
  {
    name: "pencil-offer",
    user: "production",
    path: "/pencils/new?userId=:crew&jobId=:job",
    surface: "phone",
  },
  { name: "offered-pencil", user: "production", path: "/pencils/:offeredPencil" },
  { name: "held-pencil", user: "production", path: "/pencils/:heldPencil" },
  { name: "booked-pencil", user: "production", path: "/pencils/:bookedPencil" },
  { name: "company", user: "production", path: "/company", isStatic: true },
  { name: "company-of-colleague", user: "colleague", path: "/company", isStatic: true },
  { name: "colleagues", user: "production", path: "/colleagues" },
];
