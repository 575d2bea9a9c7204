import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm } from "react-hook-form";

import {
  useDeleteRelationshipMutation,
  useSaveRelationshipMutation,
} from "../../../api/relationships";
import { useUser } from "../../../api/user";
import ConfirmSheet from "../../../components/ConfirmSheet";
import { useAccount } from "../../../context/AuthContext";
import { useSheet } from "../../../context/SheetContext";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";

/** Asks before unsaved changes are lost. Returns a function that dispatches an action without asking. */
const useDiscardConfirmation = (isDirty) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const showSheet = useSheet();
  const isFinished = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const sheetProps = {
      title: t("relationship.discardTitle"),
      body: t("relationship.discardBody"),
      confirmLabel: t("relationship.discard"),
    };
    if (isFinished.current || (await showSheet(ConfirmSheet, sheetProps)))
      navigation.dispatch(data.action);
  });

  return (action) => {
    isFinished.current = true;
    navigation.dispatch(action);
  };
};

export const useRelationshipForm = (relationship, returnsOnSave) => {
  const t = useTranslate();
  const user = useUser();
  const { draftStore } = useAccount();
  const showError = useErrorToast();
  const saveRelationship = useSaveRelationshipMutation();
  const {
    name = "",
    type,
    grammaticalGender = user.grammaticalGender,
    birthDate = "",
  } = relationship ?? {};
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name, type, grammaticalGender, birthDate },
  });
  const leaveScreen = useDiscardConfirmation(formState.isDirty);

  const handleSaved = (saved) =>
    leaveScreen(
      relationship || returnsOnSave
        ? StackActions.pop()
        : StackActions.replace("Relationship", { relationshipId: saved.id }),
    );

  const submitForm = handleSubmit((values) =>
    saveRelationship.mutate(
      { ...values, id: relationship?.id },
      { onSuccess: handleSaved, onError: showError },
    ),
  );

  const confirmDeletion = useConfirmedMutation(useDeleteRelationshipMutation(), {
    title: t("relationship.deleteTitle", { name }),
    body: t("relationship.deleteBody"),
  });

  const deleteRelationship = async () => {
    if (!(await confirmDeletion(relationship.id))) return;
    draftStore.deleteDrafts(relationship.id);
    leaveScreen(StackActions.popToTop());
  };

  return { control, submitForm, deleteRelationship, isSubmitting: saveRelationship.isPending };
};
