import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import { AppText, NextPageButton } from '../../../components/ui';
import { useBottomInset } from '../../../components/ui/bottomInset';
import { loadNextPage } from '../../../hooks/usePagedQuery';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { formatDay } from '../../../utils/dateFormat';
import EmptyChat from './EmptyChat';
import { OWN_SIDE } from './useChatRows';

disableMaintenanceNotice();

function renderDay({ createdAt }) {
  return (
    <AppText variant="captionStrong" isMuted align="center" style={styles.day}>
      {formatDay(createdAt)}
    </AppText>
  );
}

/** The inverted list of `rows` above `footer`. It pages `query` and avoids the keyboard. */
export default function MessageList({ listRef, rows, query, isReadOnly, renderRow, footer }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);
  // The header's height varies. The keyboard may cover the footer's safe-area padding.
  const keyboardVerticalOffset = windowHeight - height - bottomInset;

  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <GiftedChat
        messages={rows}
        user={OWN_SIDE}
        messagesContainerRef={listRef}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ keyboardVerticalOffset }}
        isDayAnimationEnabled={false}
        loadEarlierMessagesProps={{ isAvailable: query.hasNextPage }}
        listProps={{
          contentContainerStyle: styles.content,
          ListEmptyComponent: <EmptyChat isReadOnly={isReadOnly} />,
          ListHeaderComponent: null,
          initialNumToRender: 15,
          windowSize: 7,
          onEndReached: () => loadNextPage(query),
          onEndReachedThreshold: 0.5,
        }}
        renderDay={renderDay}
        renderMessage={renderRow}
        renderLoadEarlier={() => <NextPageButton query={query} label={t('chat.loadEarlier')} />}
        renderInputToolbar={() => footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  day: { paddingVertical: spacing.sm },
});
