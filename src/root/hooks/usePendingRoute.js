import { useEffect, useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { parseDeepLink } from "../deepLinks";

/**
 * Returns the route of the latest link or notification tap until its `markOpened` is called, so it
 * outlasts sign-in and consent.
 */
export const usePendingRoute = () => {
  const { links, push } = useServices();
  const [pendingRoute, setPendingRoute] = useState(null);

  useEffect(() => {
    const requestRoute = (route) =>
      route && setPendingRoute({ ...route, markOpened: () => setPendingRoute(null) });
    const unsubscribeFromLinks = links.onReceive((url) => requestRoute(parseDeepLink(url)));
    const unsubscribeFromPush = push.onReceive((data) =>
      requestRoute(data?.sessionId && { name: "FollowUp", params: { sessionId: data.sessionId } }),
    );
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromPush();
    };
  }, [links, push]);

  return pendingRoute;
};
