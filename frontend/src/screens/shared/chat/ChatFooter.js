import { useNavigation } from '@react-navigation/native';
import { Button, Column, Notice } from '../../../components/ui';
import { useBottomInset } from '../../../components/ui/bottomInset';
import { footerStyles } from '../../../components/ui/ScreenFooter';
import { useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import { spacing } from '../../../theme/tokens';
import Composer from './Composer';

/** The input and a workshop's "Send offer", or the reason why there is no input. */
export default function ChatFooter({ job, isReadOnly, chatIds, onSendText, onPickFiles }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const isReviewer = useCurrentUser().role === 'reviewer';
  const hasOpenOffer = job.offers.some((offer) => offer.status === 'open');

  return (
    <Column gap="sm" style={[footerStyles.bar, { paddingBottom: bottomInset + spacing.md }]}>
      {job.allowedActions.includes('send_offer') && (
        <Button
          variant="secondary"
          isCompact
          icon="pricetag-outline"
          label={hasOpenOffer ? t('chat.replaceOffer') : t('chat.sendOffer')}
          onPress={() => navigation.navigate('SendOffer', { jobId: job.id })}
        />
      )}
      {isReadOnly ? (
        <Notice
          tone="neutral"
          icon="lock-closed"
          message={isReviewer ? t('chat.reviewerMessage') : t('chat.closedMessage')}
        />
      ) : (
        <Composer chatIds={chatIds} onSendText={onSendText} onPickFiles={onPickFiles} />
      )}
    </Column>
  );
}
