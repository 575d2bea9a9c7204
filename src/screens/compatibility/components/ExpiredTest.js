import RotateCw from "lucide-react-native/icons/rotate-cw";
import TimerOff from "lucide-react-native/icons/timer-off";

import { useRenewLinkMutation } from "../../../api/compatibility";
import EmptyState from "../../../components/EmptyState";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const ExpiredTest = ({ testId }) => {
  const t = useTranslate();
  const showError = useErrorToast();
  const renewLink = useRenewLinkMutation();
  return (
    <EmptyState
      icon={TimerOff}
      color={colors.warning}
      title={t("compatibility.statuses.expired")}
      body={t("compatibility.expired.body")}
      action={{
        icon: RotateCw,
        label: t("compatibility.expired.renew"),
        isLoading: renewLink.isPending,
        onPress: () => renewLink.mutate(testId, { onError: showError }),
      }}
    />
  );
};

export default ExpiredTest;
