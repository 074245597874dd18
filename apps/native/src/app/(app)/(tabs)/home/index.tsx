import { CrewHome } from "@/components/home/crew-home";
import { ProductionHome } from "@/components/jobs/production-home";
import { SuspendedHome } from "@/components/suspensions/suspended-home";
import { useAccount } from "@dailies/client/accounts/queries";

export default function HomeScreen() {
  const { role, isSuspended } = useAccount();
  if (isSuspended) return <SuspendedHome />;
  return role === "crew" ? <CrewHome /> : <ProductionHome />;
}
