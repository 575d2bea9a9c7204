import { useEffect } from "react";

import { useAccount } from "../context/AuthContext";
import QueryProvider from "../context/QueryProvider";
import { useServices } from "../context/ServicesContext";
import SignInStack from "../stack/SignInStack";
import ErrorBoundary from "./ErrorBoundary";
import { usePendingRoute } from "./hooks/usePendingRoute";
import NavigationRoot from "./NavigationRoot";
import SignedInRoot from "./SignedInRoot";

/** Each account gets its own query cache and navigation state, so nothing carries over. */
const Root = () => {
  const account = useAccount();
  const pendingRoute = usePendingRoute();
  const { deleteOrphanedFiles } = useServices();

  useEffect(() => {
    deleteOrphanedFiles();
  }, [deleteOrphanedFiles]);

  return (
    <QueryProvider key={account?.userId} storage={account?.storage}>
      <ErrorBoundary>
        {account ? (
          <SignedInRoot pendingRoute={pendingRoute} />
        ) : (
          <NavigationRoot>
            <SignInStack pendingRouteName={pendingRoute?.name} />
          </NavigationRoot>
        )}
      </ErrorBoundary>
    </QueryProvider>
  );
};

export default Root;
