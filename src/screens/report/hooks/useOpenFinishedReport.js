import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/** Opens latestReport if its job finishes while the user is watching its progress. */
export const useOpenFinishedReport = (relationshipId, latestReport) => {
  const navigation = useNavigation();
  const runningReportId = useRef(null);
  const { id: reportId, status } = latestReport ?? {};

  useEffect(() => {
    const hasJustFinished = status === "done" && reportId === runningReportId.current;
    runningReportId.current = status === "analysing" ? reportId : null;
    if (hasJustFinished && navigation.isFocused())
      navigation.navigate("DeepReport", { relationshipId, reportId });
  }, [navigation, relationshipId, reportId, status]);
};
