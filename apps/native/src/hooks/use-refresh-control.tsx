import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";

import { useThemeColor } from "./use-theme-color";

/** Returns a `refreshControl` element that refetches every active query. */
export function useRefreshControl() {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const color = useThemeColor("primary");
  const backgroundColor = useThemeColor("raised");

  async function refetchQueries() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchQueries}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={backgroundColor}
    />
  );
}
