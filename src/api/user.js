import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { clearCachedMemories } from "./memory";
import { queryKeys } from "./queryKeys";

/** @type {() => Promise<import("./schema").User>} */
const getUser = () => client.get("/me");

/** @type {(update: import("./schema").UserUpdate) => Promise<import("./schema").User>} */
const updateUser = (update) => client.patch("/me", update);

/** @type {() => Promise<void>} */
export const deleteUser = () => client.delete("/me");

export const useUserQuery = () => useQuery({ queryKey: queryKeys.user, queryFn: getUser });

/** Returns the user, which is loaded before any signed-in screen is shown. */
export const useUser = () => useUserQuery().data;

export const useUpdateUserMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateUser,
    onSuccess: (user) => {
      queryClient.setQueryData(queryKeys.user, user);
      if (!user.consentAnalysis) clearCachedMemories(queryClient);
    },
  });
};
