import { StyleSheet, TextInput } from 'react-native';
import MediaSourceSheet from '../../../components/media/MediaSourceSheet';
import { IconButton, Row } from '../../../components/ui';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { useChatDraft } from '../../../stores/chatQueueStore';
import { colors, fonts, MAX_FONT_SCALE, opacity, sizes, spacing } from '../../../theme/tokens';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_FILES_PER_PICK = 5;

export default function Composer({ chatIds, onSendText, onPickFiles }) {
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  const [draft, setDraft] = useChatDraft(chatIds);
  const text = draft.trim();

  function sendDraft() {
    onSendText(text);
    setDraft('');
  }

  return (
    <Row gap="sm" align="flex-end">
      <IconButton
        icon="camera-outline"
        tone="primary"
        label={t('chat.attach')}
        onPress={sourceSheet.onOpen}
      />
      <TextInput
        aria-label={t('chat.kinds.text')}
        placeholder={t('chat.kinds.text')}
        placeholderTextColor={colors.textMuted}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={draft}
        style={styles.input}
        onChangeText={setDraft}
      />
      <IconButton
        icon="arrow-up"
        tone="brand"
        label={t('chat.send')}
        disabled={!text}
        style={!text && styles.disabled}
        onPress={sendDraft}
      />
      <MediaSourceSheet
        {...sourceSheet}
        kinds={['photo', 'video']}
        maxCount={MAX_FILES_PER_PICK}
        onPick={onPickFiles}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: sizes.touchTarget / 2,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineColor: colors.accent,
  },
  disabled: { opacity: opacity.disabled },
});
