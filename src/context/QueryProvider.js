import { QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";

import { createQueryClient } from "../api/queryClient";
import { createPersistOptions } from "../api/queryPersistence";

/** Owns one query cache, which is persisted to storage when that is given. */
const QueryProvider = ({ storage, children }) => {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => storage && createPersistOptions(storage));

  if (!persistOptions)
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
};

export default QueryProvider;
