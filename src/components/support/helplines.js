/**
 * Phone numbers by country and purpose, each under the key of its label. A number is listed only
 * when two independent publishers agree on it; docs/privacy-and-safety.md says how to check them.
 */
export const HELPLINES_BY_COUNTRY = {
  SA: {
    self_harm: { saudiHealth: "937" },
    violence: { saudiDomesticViolence: "1919" },
    emergency: { regionalEmergency: "911", police: "999", ambulance: "997" },
  },
  AE: {
    self_harm: { sakina: "800725462" },
    violence: { dubaiFoundation: "800111", familyCare: "800444" },
    emergency: { police: "999", ambulance: "998" },
  },
  KW: { emergency: { emergency: "112" } },
  QA: {
    self_harm: { qatarMentalHealth: "16000" },
    violence: { aman: "919" },
    emergency: { emergency: "999" },
  },
  BH: { emergency: { emergency: "999" } },
  OM: { emergency: { emergency: "9999" } },
  other: { emergency: {} },
};

/** Returns `[labelKey, phoneNumber]` pairs. The topic "general" selects the helplines of both risks. */
export const listPhoneNumbers = (country, topic) => {
  const numbers = HELPLINES_BY_COUNTRY[country];
  const helplines =
    topic === "general" ? { ...numbers.self_harm, ...numbers.violence } : numbers[topic];
  return {
    helplines: Object.entries(helplines ?? {}),
    emergencyServices: Object.entries(numbers.emergency),
  };
};
