import { LegalScreen } from "@/components/legal/legal-screen";
import { PRIVACY_NOTICE } from "@dailies/client/legal/privacy";

export default function PrivacyScreen() {
  return <LegalScreen document={PRIVACY_NOTICE} />;
}
