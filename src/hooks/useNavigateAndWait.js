import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens a screen and resolves when the user is back on the calling one. */
export const useNavigateAndWait = () => {
  const navigation = useNavigation();
  return (routeName, params) =>
    new Promise((resolve) => {
      const unsubscribe = navigation.addListener("focus", () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate(routeName, params);
    });
};
