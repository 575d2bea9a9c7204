import { useNavigation } from "@react-navigation/native";
import Crown from "lucide-react-native/icons/crown";
import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";

import AppText from "../../../components/AppText";
import Avatar from "../../../components/Avatar";
import Button from "../../../components/Button";
import Footnote from "../../../components/Footnote";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import RowGroup from "../../../components/RowGroup";
import SegmentedControl from "../../../components/SegmentedControl";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import ImportStep from "./ImportStep";

const SOURCES = ["whatsapp", "telegram"];
const STEPS = ["open", "export", "share"];

const FileError = ({ errorCode }) => {
  const t = useTranslate();
  const kind = errorCode === "chat_too_large" ? "file_too_large" : errorCode;
  const getText = (part) =>
    t([`chatImport.fileErrors.${kind}.${part}`, `chatImport.fileErrors.unreadable.${part}`]);
  return (
    <Notice
      role="alert"
      icon={FileX}
      color={colors.danger}
      title={getText("title")}
      subtitle={getText("body")}
    />
  );
};

const ExportGuide = ({ chatFile, isAtLimit }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const [source, setSource] = useState(SOURCES[0]);
  const isParsing = chatFile.status === "parsing";
  const buttonLabel = isParsing
    ? t("chatImport.guide.parsing", { value: Math.round(chatFile.progress * 100) })
    : t("chatImport.guide.pickFile");

  const footer = (
    <>
      {chatFile.status === "failed" ? (
        <FileError errorCode={chatFile.errorCode} />
      ) : (
        <Footnote isCentered icon={Smartphone} text={t("chatImport.guide.privacy")} />
      )}
      <Button icon={FileUp} label={buttonLabel} isLoading={isParsing} onPress={chatFile.pickFile} />
    </>
  );

  return (
    <ImportStep stepNumber={1} footer={footer}>
      {isAtLimit && (
        <Notice
          icon={Crown}
          title={t("chatImport.guide.limitReached")}
          onPress={() => navigation.navigate("Paywall", { reason: "imports" })}
        />
      )}
      <AppText role="heading" variant="title">
        {t("chatImport.guide.title")}
      </AppText>
      <SegmentedControl
        label={t("chatImport.messenger")}
        options={SOURCES.map((value) => ({ value, label: t(`chatImport.sources.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            leading={<Avatar name={String(index + 1)} color={colors.accent} size={36} />}
            title={t(`chatImport.guide.steps.${source}.${step}.title`)}
            subtitle={t(`chatImport.guide.steps.${source}.${step}.hint`)}
          />
        ))}
      </RowGroup>
    </ImportStep>
  );
};

export default ExportGuide;
