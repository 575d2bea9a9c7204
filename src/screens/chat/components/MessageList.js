import { useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import NextPageButton from "../../../components/NextPageButton";
import QueryView from "../../../components/QueryView";
import { useRefreshControl } from "../../../hooks/useRefreshControl";
import { layout, spacing } from "../../../theme";
import MessageItem from "./MessageItem";

const PAGE_SIZE = 20;

/** A session, oldest first. It scrolls to a pending message, and then to the start of each new exchange. */
const MessageList = ({ relationship, query, pendingRequestId, footer }) => {
  const listRef = useRef(null);
  const scrolledId = useRef(null);
  const messages = [...(query.data ?? [])].reverse();

  const scrollToLatest = (_width, contentHeight) => {
    const latestId = pendingRequestId ?? query.data?.[0]?.id;
    if (!latestId || latestId === scrolledId.current) return;
    scrolledId.current = latestId;
    const index = messages.map(({ role }) => role).lastIndexOf("user");
    if (pendingRequestId || index < 0) {
      listRef.current.scrollToOffset({ offset: contentHeight });
    } else {
      // The new rows report their positions after the list reports its size.
      requestAnimationFrame(() =>
        listRef.current?.scrollToIndex({ index, viewOffset: spacing.xs, animated: false }),
      );
    }
  };

  return (
    <FlatList
      ref={listRef}
      data={messages}
      renderItem={({ item }) => <MessageItem message={item} relationship={relationship} />}
      ListHeaderComponent={query.hasNextPage && <NextPageButton query={query} />}
      ListEmptyComponent={
        query.isEnabled && <QueryView query={query} skeletonHeights={[60, 380]} />
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={!query.isEnabled && styles.expandedFooter}
      initialNumToRender={PAGE_SIZE}
      onContentSizeChange={scrollToLatest}
      onScrollToIndexFailed={() => listRef.current.scrollToEnd({ animated: false })}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      contentContainerStyle={layout.screenContent}
    />
  );
};

const styles = StyleSheet.create({ expandedFooter: { flexGrow: 1 } });

export default MessageList;
