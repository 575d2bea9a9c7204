import EmptyState from "../../../components/EmptyState";
import Logo from "../../../components/Logo";
import { useTranslate } from "../../../i18n";

const NewTopicIntro = ({ relationship, onResume }) => {
  const t = useTranslate();
  return (
    <EmptyState
      illustration={<Logo size={72} />}
      title={t("chat.emptyTitle", { name: relationship.name })}
      body={t("chat.emptyBody")}
      action={
        relationship.currentSessionId && {
          variant: "secondary",
          label: t("chat.resumeTopic"),
          onPress: onResume,
        }
      }
    />
  );
};

export default NewTopicIntro;
