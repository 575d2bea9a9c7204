import { useIsRestoring } from "@tanstack/react-query";

import { useUserQuery } from "../api/user";
import { GenderContext } from "../i18n";
import AccountLoadingScreen from "../screens/auth/AccountLoadingScreen";
import AppStack from "../stack/AppStack";
import OnboardingStack from "../stack/OnboardingStack";
import BackgroundSync from "./BackgroundSync";
import NavigationRoot from "./NavigationRoot";

/** An account without a grammatical gender is new, and sees the consent screen before anything else. */
const SignedInRoot = ({ pendingRoute }) => {
  const isRestoringCache = useIsRestoring();
  const userQuery = useUserQuery();
  const user = userQuery.data;

  if (isRestoringCache) return null;
  if (!user?.grammaticalGender) {
    return (
      <NavigationRoot>
        {user ? <OnboardingStack /> : <AccountLoadingScreen userQuery={userQuery} />}
      </NavigationRoot>
    );
  }
  return (
    <GenderContext value={user.grammaticalGender}>
      <BackgroundSync />
      <NavigationRoot pendingRoute={pendingRoute}>
        <AppStack />
      </NavigationRoot>
    </GenderContext>
  );
};

export default SignedInRoot;
