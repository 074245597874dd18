import { LegalScreen } from "@/components/legal/legal-screen";
import { TERMS_OF_USE } from "@dailies/client/legal/terms";

export default function TermsScreen() {
  return <LegalScreen document={TERMS_OF_USE} />;
}
