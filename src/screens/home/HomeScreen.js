import FollowUpNotices from "../../components/FollowUpNotices";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { gradients } from "../../theme";
import HomeActions from "./components/HomeActions";
import HomeHeader from "./components/HomeHeader";
import InviteCodePrompt from "./components/InviteCodePrompt";
import InviteRewardNotice from "./components/InviteRewardNotice";
import RelationshipSection from "./components/RelationshipSection";

const HomeScreen = () => (
  <Screen gradient={gradients.accentScreen} refreshControl={useRefreshControl()}>
    <HomeHeader />
    <OfflineNotice hasCachedContent />
    <InviteRewardNotice />
    <HomeActions />
    <FollowUpNotices />
    <RelationshipSection />
    <InviteCodePrompt />
  </Screen>
);

export default HomeScreen;
