import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";

import { useIsOnline } from "../../api/connectivity";
import { usePasskeysQuery } from "../../api/passkeys";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Footnote from "../../components/Footnote";
import OfflineNotice from "../../components/OfflineNotice";
import QueryView from "../../components/QueryView";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { colors } from "../../theme";
import PasskeyRow from "./components/PasskeyRow";
import { useEnrolPasskey } from "./hooks/useEnrolPasskey";

const PasskeyList = ({ passkeys }) => {
  const t = useTranslate();
  if (passkeys.length === 0) {
    return (
      <EmptyState icon={KeyRound} title={t("passkeys.emptyTitle")} body={t("passkeys.body")} />
    );
  }
  return (
    <>
      <AppText color={colors.textSecondary}>{t("passkeys.body")}</AppText>
      <RowGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </RowGroup>
    </>
  );
};

const PasskeysScreen = () => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const { enrolPasskey, isEnrolling } = useEnrolPasskey();

  const footer = (
    <>
      <Button
        icon={Plus}
        label={t("passkeys.add")}
        isLoading={isEnrolling}
        isDisabled={!isOnline}
        onPress={enrolPasskey}
      />
      <Footnote isCentered text={t("passkeys.sharedPhoneHint")} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("passkeys.title")} />}
      footer={footer}
      refreshControl={useRefreshControl()}
    >
      <QueryView query={usePasskeysQuery()} skeletonHeights={[48, 130]}>
        {({ items }) => (
          <>
            <OfflineNotice hasCachedContent />
            <PasskeyList passkeys={items} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default PasskeysScreen;
