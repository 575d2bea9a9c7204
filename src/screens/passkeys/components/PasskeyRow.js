import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";

import { useIsOnline } from "../../../api/connectivity";
import { useDeletePasskeyMutation } from "../../../api/passkeys";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useTranslate } from "../../../i18n";
import { formatRelativeDate } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";

const PasskeyRow = ({ passkey: { id, deviceName, createdAt, lastUsedAt } }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const name = deviceName ?? t("passkeys.defaultName");
  const deletePasskey = useDeletePasskeyMutation();
  const confirmDeletion = useConfirmedMutation(deletePasskey, {
    title: t("passkeys.removeTitle"),
    body: t("passkeys.removeBody"),
  });

  return (
    <ListRow
      icon={KeyRound}
      title={isolateText(name)}
      subtitle={t(lastUsedAt ? "passkeys.used" : "passkeys.unused", {
        createdDate: formatRelativeDate(createdAt, t),
        usedDate: lastUsedAt && formatRelativeDate(lastUsedAt, t),
      })}
      trailing={
        <IconButton
          variant="plain"
          icon={Trash}
          label={t("passkeys.remove", { name })}
          isLoading={deletePasskey.isPending}
          isDisabled={!isOnline}
          onPress={() => confirmDeletion(id)}
        />
      }
    />
  );
};

export default PasskeyRow;
