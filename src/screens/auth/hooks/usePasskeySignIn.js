import { useNavigation } from "@react-navigation/native";

import { usePasskeySignInMutation } from "../../../api/passkeys";
import { useAuth } from "../../../context/AuthContext";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useTranslate } from "../../../i18n";

/** A sign-in that is cancelled, unsupported or refused continues with the email code. */
export const usePasskeySignIn = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const showToast = useToast();
  const { signIn } = useAuth();
  const { passkeyBrowser } = useServices();
  const mutation = usePasskeySignInMutation(passkeyBrowser, ({ token }) => signIn(token));

  const handleError = ({ code }) => {
    showToast(t([`passkeys.signInErrors.${code}`, "passkeys.signInErrors.default"]), {
      isError: true,
    });
    if (code !== "offline") navigation.navigate("Email");
  };

  return {
    startSignIn: () => mutation.mutate(undefined, { onError: handleError }),
    isSigningIn: mutation.isPending,
  };
};
