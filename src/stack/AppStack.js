import { createNativeStackNavigator } from "@react-navigation/native-stack";

import RelationshipCardScreen from "../screens/card/RelationshipCardScreen";
import SessionScreen from "../screens/chat/SessionScreen";
import ImportChatScreen from "../screens/chatImport/ImportChatScreen";
import ImportProgressScreen from "../screens/chatImport/ImportProgressScreen";
import NewTestScreen from "../screens/compatibility/NewTestScreen";
import TestLabelScreen from "../screens/compatibility/TestLabelScreen";
import TestLinkEntryScreen from "../screens/compatibility/TestLinkEntryScreen";
import TestLinkScreen from "../screens/compatibility/TestLinkScreen";
import TestScreen from "../screens/compatibility/TestScreen";
import ConsentScreen from "../screens/consent/ConsentScreen";
import FollowUpScreen from "../screens/followUp/FollowUpScreen";
import MemoryScreen from "../screens/history/MemoryScreen";
import InviteEntryScreen from "../screens/invite/InviteEntryScreen";
import InviteScreen from "../screens/invite/InviteScreen";
import HoroscopeScreen from "../screens/horoscope/HoroscopeScreen";
import PasskeysScreen from "../screens/passkeys/PasskeysScreen";
import PaywallScreen from "../screens/paywall/PaywallScreen";
import RelationshipEditorScreen from "../screens/relationship/RelationshipEditorScreen";
import RelationshipScreen from "../screens/relationship/RelationshipScreen";
import DeepReportScreen from "../screens/report/DeepReportScreen";
import DeepReportsScreen from "../screens/report/DeepReportsScreen";
import DeleteAccountScreen from "../screens/settings/DeleteAccountScreen";
import PrivacyScreen from "../screens/settings/PrivacyScreen";
import ShareCardScreen from "../screens/share/ShareCardScreen";
import ShareReadingScreen from "../screens/share/ShareReadingScreen";
import HelplinesScreen from "../screens/support/HelplinesScreen";
import MainTabs from "./MainTabs";

const Stack = createNativeStackNavigator();

// A native modal would be drawn above the app's sheets and toasts, so these are ordinary screens.
const SLIDE_UP = { animation: "slide_from_bottom" };

const AppStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Main" component={MainTabs} />
    <Stack.Screen name="CompatibilityLabel" component={TestLabelScreen} />
    <Stack.Screen
      name="CompatibilityLink"
      component={TestLinkScreen}
      getId={({ params }) => params.token}
    />
    <Stack.Screen name="CompatibilityLinkEntry" component={TestLinkEntryScreen} />
    <Stack.Screen name="CompatibilityQuestions" component={NewTestScreen} />
    <Stack.Screen name="CompatibilityTest" component={TestScreen} />
    <Stack.Screen name="Consent" component={ConsentScreen} options={SLIDE_UP} />
    <Stack.Screen name="DeepReport" component={DeepReportScreen} />
    <Stack.Screen name="DeepReports" component={DeepReportsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen
      name="FollowUp"
      component={FollowUpScreen}
      getId={({ params }) => params.sessionId}
    />
    <Stack.Screen name="Helplines" component={HelplinesScreen} />
    <Stack.Screen name="Horoscope" component={HoroscopeScreen} />
    <Stack.Screen name="ImportChat" component={ImportChatScreen} />
    <Stack.Screen name="ImportProgress" component={ImportProgressScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen
      name="InviteEntry"
      component={InviteEntryScreen}
      getId={({ params }) => params?.code}
    />
    <Stack.Screen name="Memory" component={MemoryScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Relationship" component={RelationshipScreen} />
    <Stack.Screen name="RelationshipCard" component={RelationshipCardScreen} />
    <Stack.Screen name="RelationshipEditor" component={RelationshipEditorScreen} />
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="ShareCard" component={ShareCardScreen} options={SLIDE_UP} />
    <Stack.Screen name="ShareReading" component={ShareReadingScreen} options={SLIDE_UP} />
  </Stack.Navigator>
);

export default AppStack;
