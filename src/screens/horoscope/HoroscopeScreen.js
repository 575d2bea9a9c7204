import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import MoonStar from "lucide-react-native/icons/moon-star";
import { useState } from "react";

import { useRelationshipsQuery } from "../../api/relationships";
import { useUser } from "../../api/user";
import AppText from "../../components/AppText";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useTranslate } from "../../i18n";
import { colors, gradients } from "../../theme";
import EntertainmentLabel from "./components/EntertainmentLabel";
import PairingPrompt from "./components/PairingPrompt";
import RelationshipChips from "./components/RelationshipChips";
import SignCard from "./components/SignCard";
import SignPairing from "./components/SignPairing";
import SignRow from "./components/SignRow";
import { useSigns } from "./hooks/useSigns";

const HoroscopeScreen = () => {
  const t = useTranslate();
  const user = useUser();
  const relationshipsQuery = useRelationshipsQuery();
  const { findSign, editBirthDate } = useSigns();
  const [selectedId, setSelectedId] = useState();
  const relationships = relationshipsQuery.data ?? [];
  const relationship = relationships.find(({ id }) => id === selectedId) ?? relationships[0];
  const mySign = findSign(user);
  const theirSign = relationship && findSign(relationship);
  const editMyDate = () => editBirthDate(user);
  const editTheirDate = () => editBirthDate(relationship);

  const renderContent = () => {
    if (!mySign) {
      return (
        <EmptyState
          icon={MoonStar}
          color={colors.violet}
          title={t("horoscope.askTitle")}
          body={t("horoscope.askBody")}
          action={{ icon: CalendarPlus, label: t("horoscope.addMyDate"), onPress: editMyDate }}
        />
      );
    }
    if (!theirSign) {
      return (
        <>
          <QueryView query={relationshipsQuery} skeletonHeights={[140]}>
            {() => <PairingPrompt relationship={relationship} onAddDate={editTheirDate} />}
          </QueryView>
          <AppText role="heading" variant="heading">
            {t("horoscope.mySignTitle")}
          </AppText>
          <SignCard sign={mySign} color={colors.me} onEditDate={editMyDate} />
        </>
      );
    }
    return (
      <>
        <SignPairing mySign={mySign} theirSign={theirSign} relationship={relationship} />
        <RowGroup>
          <SignRow
            titleKey="horoscope.mySign"
            sign={mySign}
            color={colors.me}
            onEditDate={editMyDate}
          />
          <SignRow
            titleKey={`horoscope.theirSign.${relationship.grammaticalGender}`}
            sign={theirSign}
            color={colors.them}
            onEditDate={editTheirDate}
          />
        </RowGroup>
      </>
    );
  };

  const header = (
    <ScreenHeader title={t("horoscope.title")}>
      <EntertainmentLabel />
    </ScreenHeader>
  );

  return (
    <Screen gradient={gradients.violetScreen} header={header}>
      {mySign && relationship && (
        <RelationshipChips
          relationships={relationships}
          selectedId={relationship.id}
          onSelect={setSelectedId}
        />
      )}
      {renderContent()}
    </Screen>
  );
};

export default HoroscopeScreen;
