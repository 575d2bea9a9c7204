import FileUp from "lucide-react-native/icons/file-up";

import { useIsOnline } from "../api/connectivity";
import { useStartAnalysis } from "../hooks/useStartAnalysis";
import { useTranslate } from "../i18n";
import EmptyState from "./EmptyState";

/** An empty state whose action starts an import. */
const ImportPrompt = ({ relationshipId, ...emptyStateProps }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const startAnalysis = useStartAnalysis();
  const action = {
    icon: FileUp,
    label: t("chatImport.title"),
    isDisabled: !isOnline,
    onPress: () => startAnalysis("ImportChat", relationshipId),
  };
  return <EmptyState action={action} {...emptyStateProps} />;
};

export default ImportPrompt;
