import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { useRequestCodeMutation } from "../../../api/auth";
import { useErrorText } from "../../../hooks/useErrorText";
import { normalizeEmail } from "../signInInput";

/** The server decides whether an address is valid, so that the rule exists once. */
export const useEmailForm = () => {
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: "" } });

  const submitForm = handleSubmit((values) => {
    if (requestCode.isPending) return;
    const input = { email: normalizeEmail(values.email) };
    requestCode.mutate(input, {
      onSuccess: () => navigation.navigate("SignInCode", input),
      onError: (error) => setError("email", { message: getErrorText(error) }),
    });
  });

  return { control, submitForm, isSubmitting: requestCode.isPending };
};
