import { useState } from "react";

import { useSaveRelationshipMutation } from "../../../api/relationships";
import { useUpdateUserMutation, useUser } from "../../../api/user";
import BirthDateSheet from "../../../components/BirthDateSheet";
import { useSheet } from "../../../context/SheetContext";
import { useToast } from "../../../context/ToastContext";
import { useTranslate } from "../../../i18n";
import { getSign } from "../zodiac";

/**
 * Reads and changes the sign of a person, who is the user or a relationship. A chosen date applies
 * at once, and stays while the screen is open when it cannot be saved.
 */
export const useSigns = () => {
  const t = useTranslate();
  const user = useUser();
  const showSheet = useSheet();
  const showToast = useToast();
  const updateUser = useUpdateUserMutation();
  const saveRelationship = useSaveRelationshipMutation();
  const [unsavedDatesById, setUnsavedDatesById] = useState({});

  const getBirthDate = (person) => unsavedDatesById[person.id] ?? person.birthDate;
  const setUnsavedDate = (person, birthDate) =>
    setUnsavedDatesById((dates) => ({ ...dates, [person.id]: birthDate }));

  const saveBirthDate = ({ id, name, type, grammaticalGender }, birthDate) =>
    id === user.id
      ? updateUser.mutateAsync({ birthDate })
      : saveRelationship.mutateAsync({ id, name, type, grammaticalGender, birthDate });

  const editBirthDate = async (person) => {
    const birthDate = await showSheet(BirthDateSheet, { birthDate: getBirthDate(person) });
    if (birthDate === undefined) return;
    setUnsavedDate(person, birthDate);
    try {
      await saveBirthDate(person, birthDate);
      setUnsavedDate(person, undefined);
    } catch {
      showToast(t("horoscope.unsavedDate"), { isError: true });
    }
  };

  const findSign = (person) => (getBirthDate(person) ? getSign(getBirthDate(person)) : undefined);

  return { findSign, editBirthDate };
};
