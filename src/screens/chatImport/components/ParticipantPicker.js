import UsersRound from "lucide-react-native/icons/users-round";

import AppText from "../../../components/AppText";
import Avatar from "../../../components/Avatar";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import OptionCard from "../../../components/OptionCard";
import OptionSheet from "../../../components/OptionSheet";
import RowGroup from "../../../components/RowGroup";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { isolateText } from "../../../utils/text";

const getDisplayName = (name, t) => isolateText(name || t("chatImport.preview.unnamed"));

const createOptionProps = ({ name, messageCount }, color, t) => ({
  leading: <Avatar name={name} color={color} size={38} />,
  title: getDisplayName(name, t),
  subtitle: t("common.messages", { count: messageCount }),
});

const GroupMemberRow = ({ title, color, participants, selectedName, onChange }) => {
  const t = useTranslate();
  const showSheet = useSheet();

  const selectMember = async () => {
    const options = [...participants]
      .sort((first, second) => second.messageCount - first.messageCount)
      .map((participant) => ({
        value: participant.name,
        ...createOptionProps(participant, color, t),
      }));
    onChange(
      (await showSheet(OptionSheet, { title, options, selectedValue: selectedName })) ??
        selectedName,
    );
  };

  const subtitle =
    selectedName === undefined ? t("chatImport.preview.pickName") : getDisplayName(selectedName, t);
  return (
    <ListRow
      leading={<Avatar name={selectedName ?? ""} color={color} size={38} />}
      title={title}
      subtitle={subtitle}
      onPress={selectMember}
    />
  );
};

const ParticipantPicker = ({ participants, meName, setMeName, themName, setThemName }) => {
  const t = useTranslate();

  if (participants.length > 2) {
    return (
      <>
        <Notice
          icon={UsersRound}
          title={t("chatImport.preview.groupTitle")}
          subtitle={t("chatImport.preview.groupBody")}
        />
        <RowGroup>
          <GroupMemberRow
            title={t("chatImport.preview.whoIsMe")}
            color={colors.me}
            participants={participants}
            selectedName={meName}
            onChange={setMeName}
          />
          <GroupMemberRow
            title={t("chatImport.preview.whoIsThem")}
            color={colors.them}
            participants={participants.filter(({ name }) => name !== meName)}
            selectedName={themName}
            onChange={setThemName}
          />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <AppText role="heading" variant="heading">
        {t("chatImport.preview.whoIsMe")}
      </AppText>
      {participants.map((participant) => {
        const isMe = participant.name === meName;
        return (
          <OptionCard
            key={participant.name}
            isSelected={isMe}
            onPress={() => setMeName(participant.name)}
            {...createOptionProps(participant, isMe ? colors.me : colors.them, t)}
          />
        );
      })}
    </>
  );
};

export default ParticipantPicker;
