import { useQuery } from "@tanstack/react-query";

import { useServices } from "../context/ServicesContext";

/** The system's notification permission, read again on each return to the foreground. */
export const usePushPermission = () => {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: push.getPermission,
    networkMode: "always",
    refetchOnWindowFocus: "always",
    meta: { isPersisted: false },
  });

  const requestPermission = async () => {
    await push.requestPermission();
    return (await refetch()).data;
  };

  return { permission, requestPermission };
};
