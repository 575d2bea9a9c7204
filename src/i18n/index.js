// Hermes has no Intl.PluralRules, and i18next would silently use English plural rules.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { createContext, useCallback, useContext } from "react";
import { useTranslation } from "react-i18next";

import { formatInteger, isolateText } from "../utils/text";
import * as translation from "./ar";

const i18n = createInstance();
i18n.init({
  lng: "ar",
  resources: { ar: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add("isolate", isolateText);
i18n.services.formatter.add("integer", formatInteger);

/** The grammatical gender in which the interface addresses the user. */
export const GenderContext = createContext(undefined);

/**
 * Returns i18next's `t` with the user's gender as its context: `key_female` is used for a woman
 * where it exists. Text about the other person nests `male` and `female` keys.
 */
export const useTranslate = () => {
  const { t } = useTranslation(undefined, { i18n });
  const context = useContext(GenderContext);
  return useCallback((key, options) => t(key, { context, ...options }), [t, context]);
};
