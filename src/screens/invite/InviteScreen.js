import Gift from "lucide-react-native/icons/gift";
import { View } from "react-native";

import { useInviteSummaryQuery } from "../../api/invites";
import AppText from "../../components/AppText";
import Footnote from "../../components/Footnote";
import IconBadge from "../../components/IconBadge";
import OfflineNotice from "../../components/OfflineNotice";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { colors, layout } from "../../theme";
import InviteCodeCard from "./components/InviteCodeCard";
import InviteList from "./components/InviteList";
import RewardStatus from "./components/RewardStatus";

const InviteScreen = () => {
  const t = useTranslate();
  const summaryQuery = useInviteSummaryQuery();

  return (
    <Screen
      header={<ScreenHeader title={t("invite.title")} />}
      refreshControl={useRefreshControl()}
    >
      <View style={[layout.tightColumn, layout.center]}>
        <IconBadge icon={Gift} color={colors.rose} size={72} />
        <AppText role="heading" variant="title" isCentered>
          {t("invite.headline")}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t("invite.body")}
        </AppText>
      </View>
      <QueryView query={summaryQuery} skeletonHeights={[160, 190]}>
        {(summary) => (
          <>
            <OfflineNotice hasCachedContent />
            <InviteCodeCard summary={summary} />
            <RewardStatus summary={summary} />
            <InviteList />
            <Footnote text={t("invite.terms")} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default InviteScreen;
