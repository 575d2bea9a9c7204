import Crown from "lucide-react-native/icons/crown";
import Database from "lucide-react-native/icons/database";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";

import { useIsOnline } from "../../api/connectivity";
import { useQuotaQuery } from "../../api/quota";
import Button from "../../components/Button";
import ListRow from "../../components/ListRow";
import OfflineNotice from "../../components/OfflineNotice";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import ScreenIntro from "../../components/ScreenIntro";
import TextField from "../../components/TextField";
import { useTranslate } from "../../i18n";
import { colors } from "../../theme";
import { useAccountDeletion } from "./hooks/useAccountDeletion";

const EffectRow = ({ name, ...rowProps }) => {
  const t = useTranslate();
  return (
    <ListRow
      title={t(`accountDeletion.effects.${name}.title`)}
      subtitle={t(`accountDeletion.effects.${name}.body`)}
      {...rowProps}
    />
  );
};

const DeleteAccountScreen = () => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const hasPaidPlan = Boolean(useQuotaQuery().data?.planExpiresAt);
  const { confirmation, setConfirmation, isConfirmed, isDeleting, deleteAccount } =
    useAccountDeletion();
  const footer = (
    <Button
      variant="danger"
      label={t("accountDeletion.submit")}
      isDisabled={!isConfirmed || !isOnline}
      isLoading={isDeleting}
      onPress={deleteAccount}
    />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <OfflineNotice />
      <ScreenIntro
        icon={Trash}
        color={colors.danger}
        title={t("accountDeletion.title")}
        body={t("accountDeletion.body")}
      />
      <RowGroup>
        <EffectRow name="server" icon={Database} />
        <EffectRow name="device" icon={Smartphone} />
        {hasPaidPlan && <EffectRow name="subscription" icon={Crown} color={colors.warning} />}
      </RowGroup>
      <TextField
        autoCorrect={false}
        enterKeyHint="done"
        label={t("accountDeletion.label", { word: t("accountDeletion.word") })}
        value={confirmation}
        onChangeText={setConfirmation}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
