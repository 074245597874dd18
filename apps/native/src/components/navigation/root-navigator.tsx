import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { View } from "react-native";

import { RetryRow } from "@/components/ui/retry-row";
import { Spinner } from "@/components/ui/spinner";
import { useSession } from "@/sessions/session";
import type { Account } from "@dailies/api/types.gen";
import { getAccountQuery } from "@dailies/client/accounts/queries";
import { useCompanyCacheReset } from "@dailies/client/colleagues/use-company-cache-reset";
import { useClient } from "@dailies/client/context";
import { useLiveUpdates } from "@dailies/client/live/use-live-updates";

/** When a guard denies a route, the router opens the first allowed screen in this order. */
function GuardedStack({ account }: { account: Account | null }) {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="index" />
      </Stack.Protected>
      <Stack.Protected guard={account?.role === null && !account.isSuspended}>
        <Stack.Screen name="role" />
      </Stack.Protected>
      <Stack.Protected guard={account !== null && (account.isSetupComplete || account.isSuspended)}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={account?.role === "crew"}>
        <Stack.Screen name="profile/edit" />
      </Stack.Protected>
      <Stack.Protected guard={account?.role === "production"}>
        <Stack.Screen name="company" />
      </Stack.Protected>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="settings" />
        <Stack.Screen name="change-email" />
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}

function SignedInNavigator() {
  const query = useQuery({ ...getAccountQuery(useClient()), refetchOnMount: "always" });
  useLiveUpdates(query.data);
  useCompanyCacheReset(query.data?.company?.id);

  // A stored account can predate the end of setup, and its guards would discard the opening link.
  const canApplyGuards = query.data?.isSetupComplete || query.isFetchedAfterMount;
  if (query.data && canApplyGuards) return <GuardedStack account={query.data} />;
  return (
    <View className="flex-1 justify-center p-5">
      {query.isError ? (
        <RetryRow error={query.error} onRetry={query.refetch} />
      ) : (
        <Spinner size="large" />
      )}
    </View>
  );
}

export function RootNavigator() {
  const { token } = useSession();
  return token === null ? <GuardedStack account={null} /> : <SignedInNavigator />;
}
