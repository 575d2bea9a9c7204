import Brain from "lucide-react-native/icons/brain";
import Trash from "lucide-react-native/icons/trash";

import { useEraseMemoryMutation, useMemoryQuery } from "../../api/memory";
import { useUser } from "../../api/user";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Footnote from "../../components/Footnote";
import IconBadge from "../../components/IconBadge";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useConfirmedMutation } from "../../hooks/useConfirmedMutation";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { colors } from "../../theme";

const MemoryScreen = ({ route }) => {
  const t = useTranslate();
  const { consentAnalysis } = useUser();
  const memoryQuery = useMemoryQuery(route.params.relationshipId);
  const erasure = useEraseMemoryMutation(route.params.relationshipId);
  const eraseMemory = useConfirmedMutation(erasure, {
    title: t("memory.eraseTitle"),
    body: t("memory.eraseBody"),
    confirmLabel: t("memory.erase"),
  });
  const eraseButton = (
    <Button
      variant="danger"
      icon={Trash}
      label={t("memory.erase")}
      isLoading={erasure.isPending}
      onPress={eraseMemory}
    />
  );

  const renderMemory = ({ memorySummary }) =>
    memorySummary ? (
      <Card tint={colors.violet}>
        <IconBadge icon={Brain} color={colors.violet} size={52} />
        <AppText selectable>{memorySummary}</AppText>
        <Footnote text={t("memory.hint")} />
      </Card>
    ) : (
      <EmptyState
        icon={Brain}
        color={colors.violet}
        title={t("memory.emptyTitle")}
        body={t(consentAnalysis ? "memory.emptyBody" : "memory.consentOffBody")}
      />
    );

  return (
    <Screen
      header={<ScreenHeader title={t("memory.title")} />}
      footer={memoryQuery.data?.memorySummary ? eraseButton : null}
      refreshControl={useRefreshControl()}
    >
      <QueryView query={memoryQuery} skeletonHeights={[220]}>
        {renderMemory}
      </QueryView>
    </Screen>
  );
};

export default MemoryScreen;
