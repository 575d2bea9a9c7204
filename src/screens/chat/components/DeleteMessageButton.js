import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";

import { useDeleteMessageMutation } from "../../../api/messages";
import IconButton from "../../../components/IconButton";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useTranslate } from "../../../i18n";

/** `kind` is "reading", "import" or "support", and selects the wording. */
const DeleteMessageButton = ({ kind, message, relationshipId }) => {
  const t = useTranslate();
  const mutation = useDeleteMessageMutation(relationshipId, message);
  const deleteMessage = useConfirmedMutation(mutation, {
    title: t(`chat.deletions.${kind}.title`),
    body: t(`chat.deletions.${kind}.body`),
  });
  return (
    <IconButton
      variant="plain"
      icon={Trash}
      label={t(`chat.deletions.${kind}.label`)}
      isLoading={mutation.isPending}
      onPress={deleteMessage}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({ button: { margin: -10 } });

export default DeleteMessageButton;
