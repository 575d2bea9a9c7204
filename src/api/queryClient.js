import { MutationCache, QueryClient } from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;

export const createQueryClient = () => {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unused queries are the offline cache, which queryPersistence.js bounds by size.
        gcTime: Infinity,
        retry: (failureCount, error) => error.code === "offline" && failureCount < 1,
      },
      // A mutation fails while offline instead of being sent later without the user's knowledge.
      mutations: { networkMode: "always", gcTime: 0 },
    },
    // Most writes affect several lists and the quota, so each one refetches what is on screen.
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  });
  return queryClient;
};
