import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import House from "lucide-react-native/icons/house";
import PenLine from "lucide-react-native/icons/pen-line";
import Settings from "lucide-react-native/icons/settings";

import { useTranslate } from "../i18n";
import CompatibilityScreen from "../screens/compatibility/CompatibilityScreen";
import DraftCheckScreen from "../screens/draftCheck/DraftCheckScreen";
import HomeScreen from "../screens/home/HomeScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import MainTabBar from "./components/MainTabBar";

const Tabs = createBottomTabNavigator();

const MainTabs = () => {
  const t = useTranslate();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t("home.tab"), tabBarIcon: House }}
      />
      <Tabs.Screen
        name="DraftCheck"
        component={DraftCheckScreen}
        options={{ title: t("draftCheck.title"), tabBarIcon: PenLine }}
      />
      <Tabs.Screen
        name="Compatibility"
        component={CompatibilityScreen}
        options={{ title: t("compatibility.tab"), tabBarIcon: HeartHandshake }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t("settings.title"), tabBarIcon: Settings }}
      />
    </Tabs.Navigator>
  );
};

export default MainTabs;
