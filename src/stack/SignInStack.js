import { createNativeStackNavigator } from "@react-navigation/native-stack";

import EmailScreen from "../screens/auth/EmailScreen";
import SignInCodeScreen from "../screens/auth/SignInCodeScreen";
import WelcomeScreen from "../screens/auth/WelcomeScreen";

const Stack = createNativeStackNavigator();

const SignInStack = ({ pendingRouteName }) => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Welcome">
      {(props) => <WelcomeScreen {...props} pendingRouteName={pendingRouteName} />}
    </Stack.Screen>
    <Stack.Screen name="Email" component={EmailScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Navigator>
);

export default SignInStack;
