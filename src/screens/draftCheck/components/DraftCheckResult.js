import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { useIsOnline } from "../../../api/connectivity";
import { useDeleteDraftChecksMutation } from "../../../api/draftChecks";
import Button from "../../../components/Button";
import FadeIn from "../../../components/FadeIn";
import Footnote from "../../../components/Footnote";
import IconButton from "../../../components/IconButton";
import SupportCard from "../../../components/support/SupportCard";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useTranslate } from "../../../i18n";
import { layout } from "../../../theme";
import ReceptionCard from "./ReceptionCard";
import RewriteCard from "./RewriteCard";

const DraftCheckResult = ({ draftCheck: { advice, supportRisk }, onClose }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteDraftChecksMutation();
  const confirmDeletion = useConfirmedMutation(deleteMutation, {
    title: t("draftCheck.deleteTitle"),
    body: t("draftCheck.deleteBody"),
  });

  const deleteCheck = async () => {
    if (await confirmDeletion()) onClose();
  };

  return (
    <FadeIn style={layout.column}>
      {supportRisk ? (
        <SupportCard topic={supportRisk} />
      ) : (
        <>
          <ReceptionCard tone={advice.receptionTone} explanation={advice.reception} />
          <RewriteCard kind="calmer" text={advice.calmer} />
          <RewriteCard kind="warmer" text={advice.warmer} />
          <Footnote text={t("reading.disclaimer")} />
        </>
      )}
      <View style={layout.row}>
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t("draftCheck.new")}
          isDisabled={deleteMutation.isPending}
          onPress={onClose}
          style={layout.fill}
        />
        <IconButton
          icon={Trash}
          label={t("draftCheck.delete")}
          isLoading={deleteMutation.isPending}
          isDisabled={!isOnline}
          onPress={deleteCheck}
        />
      </View>
    </FadeIn>
  );
};

export default DraftCheckResult;
