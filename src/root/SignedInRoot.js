import { useIsRestoring } from "@tanstack/react-query";

import { useUserQuery } from "../api/user";
import { AppLockProvider } from "../context/AppLockContext";
import { GenderContext } from "../i18n";
import AccountLoadingScreen from "../screens/auth/AccountLoadingScreen";
import OnboardingStack from "../stack/OnboardingStack";
import BackgroundSync from "./BackgroundSync";
import LockableApp from "./LockableApp";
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
      <AppLockProvider>
        <LockableApp pendingRoute={pendingRoute} />
      </AppLockProvider>
    </GenderContext>
  );
};

export default SignedInRoot;
