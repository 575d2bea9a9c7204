import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "../../../api/connectivity";
import { getCardExport, getReportExport, getSessionExport } from "../../../api/exports";
import { useAppLock } from "../../../context/AppLockContext";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useAnalysisAccess } from "../../../hooks/useAnalysisAccess";
import { useTranslate } from "../../../i18n";
import { formatIsoDay } from "../../../utils/dates";
import { buildCardDocument } from "../documents/cardDocument";
import { buildConversationDocument } from "../documents/conversationDocument";
import { loadFonts, renderPage } from "../documents/page";
import { buildReportDocument } from "../documents/reportDocument";

const EXPORTS_BY_KIND = {
  card: { getData: getCardExport, buildDocument: buildCardDocument },
  conversation: { getData: getSessionExport, buildDocument: buildConversationDocument },
  report: { getData: getReportExport, buildDocument: buildReportDocument },
};

/**
 * Returns the props of a button that shares a PDF. `kind` is "card", "conversation" or "report",
 * and `resourceId` is the ID of the import, session or report.
 */
export const useExportControl = ({ kind, resourceId, relationship }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { fileSharing, pdfPrinter } = useServices();
  const { requirePlus } = useAnalysisAccess();
  const { isLocked } = useAppLock();

  const printPdf = async () => {
    const { getData, buildDocument } = EXPORTS_BY_KIND[kind];
    const [data, fonts] = await Promise.all([getData(resourceId), loadFonts(pdfPrinter)]);
    return pdfPrinter.printDocument(renderPage(buildDocument(data, relationship, t), fonts, t));
  };

  const showError = ({ code }) =>
    code === "plus_required"
      ? navigation.navigate("Paywall", { reason: "exportLocked" })
      : showToast(t("pdfExport.failed"), { isError: true });

  const printing = useMutation({ mutationFn: printPdf });
  const pdf = printing.data;

  const sharePdf = useEffectEvent(() => {
    printing.reset();
    fileSharing.shareFile(`lammah-${kind}-${formatIsoDay(new Date())}`, pdf).catch(showError);
  });

  // The system draws its share sheet above the lock screen, so the PDF waits for the owner.
  useEffect(() => {
    if (pdf && !isLocked) sharePdf();
  }, [pdf, isLocked]);

  return {
    label: t("pdfExport.action"),
    isLoading: printing.isPending,
    isDisabled: !isOnline,
    onPress: async () => {
      if (await requirePlus("exportLocked")) printing.mutate(undefined, { onError: showError });
    },
  };
};
