import { useRef } from "react";
import { FlatList, ScrollView, StyleSheet } from "react-native";

import NextPageButton from "../../../components/NextPageButton";
import QueryView from "../../../components/QueryView";
import { layout, spacing } from "../../../theme";
import MessageItem from "./MessageItem";

// A longer user message would push its answer off a small screen.
const MAX_LEADING_TEXT_LENGTH = 160;

/** Returns the index of the message that the latest exchange is shown from, or -1. */
const findScrollIndex = (messages) => {
  const index = messages.findIndex(({ role }) => role === "user");
  return messages[index]?.text?.length > MAX_LEADING_TEXT_LENGTH ? 0 : index;
};

/**
 * A session with `footer` below its last message. It scrolls to a pending message, and then to the
 * start of the latest exchange whenever its answer changes. The list is inverted, so loading older
 * messages moves nothing.
 */
const MessageList = ({ relationship, query, pendingRequestId, footer }) => {
  const listRef = useRef(null);
  const scrollViewRef = useRef(null);
  const scrolledId = useRef(null);
  const messages = query.data ?? [];

  if (messages.length === 0) {
    return (
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => pendingRequestId && scrollViewRef.current?.scrollToEnd()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.screenContent}
      >
        {query.isEnabled && <QueryView query={query} skeletonHeights={[60, 380]} />}
        {footer}
      </ScrollView>
    );
  }

  const scrollToBottom = () => listRef.current?.scrollToOffset({ offset: 0 });

  const scrollToLatest = () => {
    const latestId = pendingRequestId ?? messages[0].reading?.id ?? messages[0].id;
    if (latestId === scrolledId.current) return;
    scrolledId.current = latestId;
    const index = findScrollIndex(messages);
    if (pendingRequestId || index < 0) {
      scrollToBottom();
    } else {
      // The new rows report their positions after the list reports its size.
      requestAnimationFrame(() =>
        listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false }),
      );
    }
  };

  return (
    <FlatList
      inverted
      ref={listRef}
      data={messages}
      renderItem={({ item }) => <MessageItem message={item} relationship={relationship} />}
      ListHeaderComponent={footer}
      ListFooterComponent={query.hasNextPage && <NextPageButton query={query} />}
      onContentSizeChange={scrollToLatest}
      onScrollToIndexFailed={scrollToBottom}
      // Android detaches clipped rows by default, which disables text selection in them.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.invertedContent}
    />
  );
};

const styles = StyleSheet.create({
  invertedContent: {
    ...layout.screenContent,
    justifyContent: "flex-end",
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

export default MessageList;
