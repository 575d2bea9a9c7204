import Link from "lucide-react-native/icons/link";

import CodeEntryForm from "../../components/CodeEntryForm";
import { useTranslate } from "../../i18n";
import { extractLinkTokens } from "../../utils/sharedCodes";

const TestLinkEntryScreen = ({ navigation }) => {
  const t = useTranslate();
  return (
    <CodeEntryForm
      icon={Link}
      texts={{
        title: t("compatibility.entry.title"),
        body: t("compatibility.entry.body"),
        field: t("compatibility.entry.field"),
        submit: t("compatibility.entry.submit"),
        missing: t("compatibility.entry.missing"),
        ambiguous: t("compatibility.entry.ambiguous"),
      }}
      autoCapitalize="none"
      inputMode="url"
      extractCodes={extractLinkTokens}
      onSubmit={(token) => navigation.replace("CompatibilityLink", { token })}
    />
  );
};

export default TestLinkEntryScreen;
