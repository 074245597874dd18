import { CrewHome } from "@/components/home/crew-home";
import { ProductionHome } from "@/components/home/production-home";
import { SuspendedHome } from "@/components/suspensions/suspended-home";
import { useOpenPendingLink } from "@/sessions/pending-link";
import { useAccount } from "@dailies/client/accounts/queries";

export default function HomeScreen() {
  const { role, isSuspended } = useAccount();
  // Sign-in and first-time setup both end on this screen.
  useOpenPendingLink();

  if (isSuspended) return <SuspendedHome />;
  return role === "crew" ? <CrewHome /> : <ProductionHome />;
}
