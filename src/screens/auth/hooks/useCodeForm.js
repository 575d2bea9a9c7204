import { useState } from "react";

import { useVerifyCodeMutation } from "../../../api/auth";
import { useAuth } from "../../../context/AuthContext";
import { useErrorText } from "../../../hooks/useErrorText";
import { getDeviceTimeZone } from "../../../utils/timeZone";
import { CODE_LENGTH, extractCode } from "../signInInput";

const REJECTION_CODES = ["invalid_code", "code_expired"];

/** Submits as soon as the code is complete. A rejected code is cleared; an unsent one stays. */
export const useCodeForm = (email) => {
  const { signIn } = useAuth();
  const getErrorText = useErrorText();
  const [code, setCode] = useState("");
  const verifyCode = useVerifyCodeMutation(({ token }) => signIn(token));

  const submitCode = (completeCode) =>
    verifyCode.mutate(
      { email, code: completeCode, timeZone: getDeviceTimeZone() },
      { onError: (error) => REJECTION_CODES.includes(error.code) && setCode("") },
    );

  const changeCode = (text) => {
    if (verifyCode.isPending) return;
    const nextCode = extractCode(text);
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  };

  return {
    code,
    changeCode,
    submitCode,
    isSubmitting: verifyCode.isPending,
    errorText: verifyCode.error && getErrorText(verifyCode.error),
  };
};
