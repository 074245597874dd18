import { SetupTopBar } from "@/components/accounts/setup-top-bar";
import { Screen } from "@/components/ui/screen";

export default function CompanyScreen() {
  return <Screen title="Your company" topBar={<SetupTopBar />} />;
}
