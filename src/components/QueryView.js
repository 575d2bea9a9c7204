import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { useIsOnline } from "../api/connectivity";
import { useErrorText } from "../hooks/useErrorText";
import { useTranslate } from "../i18n";
import { colors } from "../theme";
import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";

/**
 * Calls `children` with the query's data. Without data it shows the offline state, the error with
 * Retry, or a skeleton with one block for each of `skeletonHeights`.
 */
const QueryView = ({ query, skeletonHeights, children }) => {
  const t = useTranslate();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children?.(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        color={colors.warning}
        title={t("common.offline")}
        body={t("common.offlineEmpty")}
      />
    );
  }
  if (!query.isError) return <Skeleton heights={skeletonHeights} />;
  return (
    <EmptyState
      icon={CircleAlert}
      color={colors.danger}
      title={t("common.loadFailed")}
      body={getErrorText(query.error)}
      action={{ label: t("common.retry"), icon: RotateCw, onPress: query.refetch }}
    />
  );
};

export default QueryView;
