import { createFileRoute, redirect, useLocation } from "@tanstack/react-router";
import { useState } from "react";

import { CodeStep } from "@/components/sessions/code-step";
import { EmailStep } from "@/components/sessions/email-step";
import { PageLayout } from "@/components/shell/page-layout";
import { hasSessionHint } from "@/lib/session-hint";
import { parseReturnPath } from "@dailies/client/accounts/paths";

export const Route = createFileRoute("/sign-in")({
  validateSearch: (search): { returnTo?: string } => ({
    returnTo: parseReturnPath(search.returnTo),
  }),
  beforeLoad: ({ search }) => {
    if (hasSessionHint()) throw redirect({ href: search.returnTo ?? "/home" });
  },
  pendingComponent: () => <PageLayout />,
  component: SignInPage,
});

function SignInPage() {
  const { returnTo = "/home" } = Route.useSearch();
  const navigate = Route.useNavigate();
  const { codeRecipient } = useLocation().state;
  const [email, setEmail] = useState(codeRecipient ?? "");
  const [isCodeSent, setIsCodeSent] = useState(codeRecipient !== undefined);

  function setCodeRecipient(recipient: string | undefined) {
    if (recipient) setEmail(recipient);
    setIsCodeSent(recipient !== undefined);
    void navigate({ search: true, state: { codeRecipient: recipient }, replace: true });
  }

  return (
    <PageLayout>
      <div className="mx-auto max-w-sm pt-6 sm:pt-24">
        {isCodeSent ? (
          <CodeStep
            email={email}
            onChangeEmail={() => setCodeRecipient(undefined)}
            onSignedIn={() => navigate({ href: returnTo, replace: true })}
          />
        ) : (
          <EmailStep defaultEmail={email} onCodeSent={setCodeRecipient} />
        )}
      </div>
    </PageLayout>
  );
}
