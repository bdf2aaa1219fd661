import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import UploadTile from '../../../components/media/UploadTile';
import { useReadReceipts } from '../../../hooks/chatHooks';
import { useUploads } from '../../../hooks/useUploads';
import { enqueueMessage } from '../../../stores/chatQueueStore';
import ChatFooter from './ChatFooter';
import { MEDIA_BUBBLE_WIDTH } from './MediaBubble';
import MessageList from './MessageList';
import MessageRow from './MessageRow';
import { useChatRows } from './useChatRows';

export default function Conversation({ chatIds, job, chat, messagesQuery }) {
  const listRef = useRef(null);
  const uploader = useUploads({ onUploaded: sendUploadedMedia });
  const rows = useChatRows(chatIds, messagesQuery.data, uploader.uploads);
  useReadReceipts(chatIds, chat);

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function sendText(body) {
    enqueueMessage(chatIds, { kind: 'text', body });
    scrollToNewest();
  }

  function uploadFiles(files) {
    uploader.addFiles(files);
    scrollToNewest();
  }

  function sendUploadedMedia(media, upload) {
    enqueueMessage(chatIds, { kind: media.kind, media });
    uploader.removeUpload(upload.key);
  }

  function renderRow({ currentMessage: row, nextMessage: nextRow }) {
    if (!row.upload) return <MessageRow row={row} nextRow={nextRow} job={job} />;
    return (
      <View style={styles.uploadRow}>
        <UploadTile
          upload={row.upload}
          size={MEDIA_BUBBLE_WIDTH}
          onRetry={uploader.retryUpload}
          onRemove={uploader.removeUpload}
        />
      </View>
    );
  }

  return (
    <MessageList
      listRef={listRef}
      rows={rows}
      query={messagesQuery}
      isReadOnly={chat.isReadOnly}
      renderRow={renderRow}
      footer={
        <ChatFooter
          chatIds={chatIds}
          job={job}
          isReadOnly={chat.isReadOnly}
          onSendText={sendText}
          onPickFiles={uploadFiles}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ uploadRow: { alignItems: 'flex-end', paddingVertical: 3 } });
