import { CrewHome } from "@/components/home/crew-home";
import { ProductionHome } from "@/components/jobs/production-home";
import { useAccount } from "@dailies/client/accounts/queries";

export default function HomeScreen() {
  return useAccount().role === "crew" ? <CrewHome /> : <ProductionHome />;
}
