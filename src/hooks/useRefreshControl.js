import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "../theme";

/** Returns a list's `refreshControl`, which refetches the queries on screen. */
export const useRefreshControl = () => {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshQueries = async () => {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && onlineManager.isOnline()}
      onRefresh={refreshQueries}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
};
