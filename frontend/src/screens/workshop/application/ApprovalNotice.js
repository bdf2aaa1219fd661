import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Notice, Row, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { tones } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dateFormat';
import { getRestriction } from './restriction';
import { useApplicant } from './useApplicant';

function findNotice(applicant, t) {
  const restriction = getRestriction(applicant);
  if (restriction) {
    const title = `${t(`approval.restrictions.${restriction}`)}.`;
    return { tone: 'error', title, message: t('approval.notice.noRequests') };
  }
  const status = applicant.application?.status;
  if (status === 'rejected') return { tone: 'warning', title: t('approval.notice.rejected') };
  if (status === 'pending') {
    return { tone: 'primary', icon: 'time', title: t('approval.notice.pending') };
  }
  const certificate = applicant.approval.certificates.find(
    ({ isRequired, isExpired, isExpiringSoon }) => isRequired && (isExpired || isExpiringSoon),
  );
  if (!certificate) return null;
  const title = t('approval.notice.expiring', {
    document: t(`certificateKinds.${certificate.kind}`),
    date: formatDate(certificate.expiresOn),
  });
  return { tone: 'warning', title, message: t('approval.notice.renew') };
}

/** The most urgent fact about the member's approval. It renders nothing if all is well. */
export default function ApprovalNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicant } = useApplicant();
  const notice = applicant?.member && findNotice(applicant, t);

  if (!notice) return null;
  const color = tones[notice.tone].foreground;
  return (
    <Touchable onPress={() => navigation.navigate('ApplicationStatus')}>
      <Notice {...notice}>
        <Row gap="xxs">
          <AppText variant="captionStrong" color={color} style={styles.link}>
            {t('approval.notice.viewDetails')}
          </AppText>
          <Icon name="chevron-forward" size={14} color={color} />
        </Row>
      </Notice>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flexShrink: 1, textDecorationLine: 'underline' } });
