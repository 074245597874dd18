import { useMutation } from "@tanstack/react-query";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { AlertText } from "@/components/ui/alert-text";
import { Button } from "@/components/ui/button";
import { RetryRow } from "@/components/ui/retry-row";
import { Screen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { useGoBack } from "@/hooks/use-go-back";
import { useSession } from "@/sessions/session";
import { getErrorMessage, hasStatus } from "@dailies/client/http/api-error";

function CodeExchange({ code }: { code: string }) {
  const goBack = useGoBack();
  const { signIn } = useSession();
  const { mutate: redeemCode, error } = useMutation({
    mutationFn: signIn.redeemCode,
    meta: { hasInlineError: true },
  });

  useEffect(() => redeemCode(code), [redeemCode, code]);

  if (hasStatus(error, 400, 403)) {
    return (
      <Screen title="You’re not signed in" isRefreshable={false}>
        <AlertText message={getErrorMessage(error)} className="text-base" />
        <Button label="Start again" onPress={goBack} />
      </Screen>
    );
  }
  return (
    <Screen title="Signing you in" isRefreshable={false}>
      {error ? (
        <RetryRow error={error} onRetry={() => redeemCode(code)} />
      ) : (
        <Spinner size="large" />
      )}
    </Screen>
  );
}

function IgnoredLink() {
  useFocusEffect(useGoBack());
  return null;
}

/** The target of the hosted page's `dailies://sign-in?code=` link. */
export default function SignInScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { token } = useSession();
  return token === null && code ? <CodeExchange code={code} /> : <IgnoredLink />;
}
