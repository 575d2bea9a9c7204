import { useQuotaQuery } from "../../api/quota";
import QueryView from "../../components/QueryView";
import ExportGuide from "./components/ExportGuide";
import ImportPreview from "./components/ImportPreview";
import ImportStep from "./components/ImportStep";
import { useChatFile } from "./hooks/useChatFile";

/** Params: a `relationshipId`, or `sharedAt` when the share sheet delivered the file. */
const ImportChatScreen = ({ route }) => {
  const { relationshipId, sharedAt } = route.params;
  const chatFile = useChatFile(sharedAt);
  const quotaQuery = useQuotaQuery();

  if (chatFile.status !== "ready")
    return <ExportGuide chatFile={chatFile} isAtLimit={quotaQuery.data?.remaining.imports === 0} />;
  if (!quotaQuery.data) {
    return (
      <ImportStep stepNumber={2}>
        <QueryView query={quotaQuery} skeletonHeights={[80, 66, 130]} />
      </ImportStep>
    );
  }
  return (
    <ImportPreview chats={chatFile.chats} quota={quotaQuery.data} relationshipId={relationshipId} />
  );
};

export default ImportChatScreen;
