import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import SegmentedControl from "../components/SegmentedControl";
import { useTranslate } from "../i18n";
import ChatScreen from "../screens/chat/ChatScreen";
import HistoryScreen from "../screens/history/HistoryScreen";
import IndicatorsScreen from "../screens/indicators/IndicatorsScreen";
import { spacing } from "../theme";

const Tabs = createBottomTabNavigator();

const renderTabBar = ({ state, descriptors, navigation }) => (
  <View style={styles.tabBar}>
    <SegmentedControl
      isTabList
      options={state.routes.map(({ key, name }) => ({
        value: name,
        label: descriptors[key].options.title,
      }))}
      value={state.routeNames[state.index]}
      onChange={navigation.navigate}
    />
  </View>
);

const RelationshipTabs = ({ relationship }) => {
  const t = useTranslate();
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Chat" options={{ title: t("chat.tab") }}>
        {() => <ChatScreen relationship={relationship} />}
      </Tabs.Screen>
      <Tabs.Screen name="Indicators" options={{ title: t("indicators.tab") }}>
        {() => <IndicatorsScreen relationship={relationship} />}
      </Tabs.Screen>
      <Tabs.Screen name="History" options={{ title: t("history.tab") }}>
        {() => <HistoryScreen relationship={relationship} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  tabBar: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});

export default RelationshipTabs;
