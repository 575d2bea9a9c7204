import { useQuotaQuery } from "../../api/quota";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { gradients } from "../../theme";
import Paywall from "./components/Paywall";

/** The `reason` param is the exhausted quota kind or another key of `paywall.reasons`. */
const PaywallScreen = ({ route }) => {
  const quotaQuery = useQuotaQuery();

  if (quotaQuery.data) return <Paywall quota={quotaQuery.data} reason={route.params.reason} />;
  return (
    <Screen gradient={gradients.amberScreen} header={<ScreenHeader isModal />}>
      <QueryView query={quotaQuery} skeletonHeights={[160, 260, 90]} />
    </Screen>
  );
};

export default PaywallScreen;
