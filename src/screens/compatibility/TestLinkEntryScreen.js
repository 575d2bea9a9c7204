import Link from "lucide-react-native/icons/link";

import CodeEntryForm from "../../components/CodeEntryForm";
import { extractLinkTokens } from "../../utils/sharedCodes";

const TestLinkEntryScreen = ({ navigation }) => (
  <CodeEntryForm
    icon={Link}
    textKey="compatibility.entry"
    autoCapitalize="none"
    inputMode="url"
    extractCodes={extractLinkTokens}
    onSubmit={(token) => navigation.replace("CompatibilityLink", { token })}
  />
);

export default TestLinkEntryScreen;
