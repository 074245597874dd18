import { SetupTopBar } from "@/components/accounts/setup-top-bar";
import { Screen } from "@/components/ui/screen";

export default function ProfileEditScreen() {
  return <Screen title="Your profile" topBar={<SetupTopBar />} />;
}
