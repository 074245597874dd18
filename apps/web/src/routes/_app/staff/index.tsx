import { createFileRoute, Navigate } from "@tanstack/react-router";

import { STAFF_SECTIONS } from "@/components/staff/sections";

export const Route = createFileRoute("/_app/staff/")({
  component: () => <Navigate to={STAFF_SECTIONS[0].to} replace />,
});
