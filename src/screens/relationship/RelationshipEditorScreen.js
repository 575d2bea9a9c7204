import Trash from "lucide-react-native/icons/trash";
import { Controller, useWatch } from "react-hook-form";
import { View } from "react-native";

import { useRelationship } from "../../api/relationships";
import Avatar from "../../components/Avatar";
import Button from "../../components/Button";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import TextButton from "../../components/TextButton";
import TextField from "../../components/TextField";
import { useTranslate } from "../../i18n";
import { colors, layout } from "../../theme";
import { countCodePoints, isBlank } from "../../utils/text";
import BirthDateField from "./components/BirthDateField";
import RelationshipTypeField from "./components/RelationshipTypeField";
import { useRelationshipForm } from "./hooks/useRelationshipForm";

const MAX_NAME_LENGTH = 40;
const NAME_RULES = {
  validate: (name) => !isBlank(name) && countCodePoints(name) <= MAX_NAME_LENGTH,
};

/** Params: `relationshipId` to edit one, or `returnsOnSave` when another action waits for the new one. */
const RelationshipEditorScreen = ({ route }) => {
  const t = useTranslate();
  const relationship = useRelationship(route.params?.relationshipId);
  const { control, submitForm, deleteRelationship, isSubmitting } = useRelationshipForm(
    relationship,
    route.params?.returnsOnSave,
  );
  const name = useWatch({ control, name: "name" });

  return (
    <Screen
      header={<ScreenHeader title={t(relationship ? "relationship.edit" : "relationship.new")} />}
      footer={<Button label={t("common.save")} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <OfflineNotice />
      <View style={layout.center}>
        <Avatar name={name} size={72} />
      </View>
      <Controller
        control={control}
        name="name"
        rules={NAME_RULES}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("relationship.name")}
            placeholder={t("relationship.namePlaceholder")}
            enterKeyHint="done"
            maxLength={MAX_NAME_LENGTH}
            value={field.value}
            errorText={fieldState.invalid && t("relationship.nameRequired")}
            onChangeText={field.onChange}
          />
        )}
      />
      <RelationshipTypeField control={control} />
      <BirthDateField control={control} />
      {relationship && (
        <TextButton
          icon={Trash}
          color={colors.danger}
          label={t("relationship.delete")}
          onPress={deleteRelationship}
        />
      )}
    </Screen>
  );
};

export default RelationshipEditorScreen;
