import { useNavigation } from "@react-navigation/native";
import Briefcase from "lucide-react-native/icons/briefcase";
import Heart from "lucide-react-native/icons/heart";
import Plus from "lucide-react-native/icons/plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { StyleSheet, View } from "react-native";

import { useRelationshipsQuery } from "../../../api/relationships";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import EmptyState from "../../../components/EmptyState";
import IconBadge from "../../../components/IconBadge";
import QueryView from "../../../components/QueryView";
import RelationshipRow from "../../../components/RelationshipRow";
import RowGroup from "../../../components/RowGroup";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { colors, layout, sizes, spacing } from "../../../theme";

const ILLUSTRATION = (
  <View style={layout.row}>
    <IconBadge icon={Heart} color={colors.rose} size={42} />
    <IconBadge icon={UsersRound} size={60} />
    <IconBadge icon={Briefcase} color={colors.them} size={42} />
  </View>
);

const RelationshipSection = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const relationshipsQuery = useRelationshipsQuery();
  const openEditor = () => navigation.navigate("RelationshipEditor");

  const emptyState = (
    <Card variant="sunken" style={styles.emptyCard}>
      <EmptyState
        illustration={ILLUSTRATION}
        title={t("home.emptyTitle")}
        body={t("home.emptyBody")}
        action={{ icon: Plus, label: t("home.addFirst"), onPress: openEditor }}
      />
    </Card>
  );

  const renderRow = (relationship) => (
    <RelationshipRow
      key={relationship.id}
      relationship={relationship}
      onPress={() => navigation.navigate("Relationship", { relationshipId: relationship.id })}
    />
  );

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {t("home.relationships")}
        </AppText>
        {relationshipsQuery.data?.length > 0 && (
          <TextButton icon={Plus} label={t("home.add")} onPress={openEditor} />
        )}
      </View>
      <QueryView query={relationshipsQuery} skeletonHeights={[64, 64, 64]}>
        {(relationships) =>
          relationships.length === 0 ? (
            emptyState
          ) : (
            <RowGroup>{relationships.map(renderRow)}</RowGroup>
          )
        }
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  heading: { ...layout.spacedRow, minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  emptyCard: { borderStyle: "dashed" },
});

export default RelationshipSection;
