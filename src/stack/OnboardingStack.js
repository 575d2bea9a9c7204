import { createNativeStackNavigator } from "@react-navigation/native-stack";

import ConsentScreen from "../screens/consent/ConsentScreen";

const Stack = createNativeStackNavigator();

const OnboardingStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Consent" component={ConsentScreen} />
  </Stack.Navigator>
);

export default OnboardingStack;
