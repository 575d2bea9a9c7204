import Ellipsis from "lucide-react-native/icons/ellipsis";
import UsersRound from "lucide-react-native/icons/users-round";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRelationship } from "../../api/relationships";
import Avatar from "../../components/Avatar";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import ScreenFrame from "../../components/ScreenFrame";
import ScreenHeader from "../../components/ScreenHeader";
import { useTranslate } from "../../i18n";
import RelationshipTabs from "../../stack/RelationshipTabs";
import { layout } from "../../theme";
import { getRoleLabel } from "../../utils/relationships";
import { isolateText } from "../../utils/text";
import { useRelationshipMenu } from "./hooks/useRelationshipMenu";

const RelationshipHeader = ({ relationship }) => {
  const t = useTranslate();
  const openMenu = useRelationshipMenu(relationship);
  return (
    <ScreenHeader
      leading={<Avatar name={relationship.name} size={40} />}
      title={isolateText(relationship.name)}
      subtitle={getRoleLabel(relationship, t)}
    >
      <IconButton icon={Ellipsis} label={t("common.more")} onPress={openMenu} />
    </ScreenHeader>
  );
};

const RelationshipScreen = ({ route }) => {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const relationship = useRelationship(route.params.relationshipId);

  if (!relationship) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState icon={UsersRound} title={t("relationship.missingTitle")} />
      </Screen>
    );
  }
  // The composer pads itself by the bottom inset, which the open keyboard covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={layout.fill}
    >
      <ScreenFrame>
        <RelationshipHeader relationship={relationship} />
        <RelationshipTabs key={relationship.id} relationship={relationship} />
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
};

export default RelationshipScreen;
