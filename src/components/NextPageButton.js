import { useIsOnline } from "../api/connectivity";
import { useTranslate } from "../i18n";
import Skeleton from "./Skeleton";
import TextButton from "./TextButton";

/** Loads the next page of a cursor list. It renders nothing after the last page. */
const NextPageButton = ({ query }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  if (query.isFetchingNextPage) return <Skeleton heights={[44]} />;
  return (
    query.hasNextPage && (
      <TextButton
        label={t("common.loadOlder")}
        isDisabled={!isOnline}
        onPress={query.fetchNextPage}
      />
    )
  );
};

export default NextPageButton;
