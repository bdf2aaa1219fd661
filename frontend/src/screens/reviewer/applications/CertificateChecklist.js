import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ListCard, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import CertificateCheck from './CertificateCheck';

/**
 * The documents of a case, with those verified earlier last. The first unchecked one is expanded
 * unless the reviewer picks another, and after each verdict the next one scrolls into view.
 */
export default function CertificateChecklist({ application, scrollRef }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  // Undefined follows the first unchecked document, and null collapses all.
  const [selectedId, setSelectedId] = useState();
  const sectionOffsetRef = useRef(0);
  const cardOffsetRef = useRef(0);
  const shouldScrollRef = useRef(false);

  const certificates = [
    ...application.certificates.filter(({ isCarriedOver }) => !isCarriedOver),
    ...application.certificates.filter(({ isCarriedOver }) => isCarriedOver),
  ];
  const unchecked = certificates.filter((certificate) => certificate.verdict === 'pending');
  const isCheckable = application.allowedActions.includes('check_certificates');
  const expandedId = selectedId === undefined && isCheckable ? unchecked[0]?.id : selectedId;

  function selectCertificate(certificateId) {
    shouldScrollRef.current = true;
    setSelectedId(certificateId);
  }

  function scrollToExpanded(certificateId, { layout }) {
    if (certificateId !== expandedId || !shouldScrollRef.current) return;
    shouldScrollRef.current = false;
    scrollRef.current.scrollTo({
      y: sectionOffsetRef.current + cardOffsetRef.current + layout.y,
      animated: !isMotionReduced,
    });
  }

  function recordSectionOffset(event) {
    sectionOffsetRef.current = event.nativeEvent.layout.y;
  }

  function recordCardOffset(event) {
    cardOffsetRef.current = event.nativeEvent.layout.y;
  }

  const progress = { checked: certificates.length - unchecked.length, total: certificates.length };
  return (
    <View onLayout={recordSectionOffset}>
      <Section title={t('reviewer.documentsProgress', progress)}>
        <ListCard onLayout={recordCardOffset}>
          {certificates.map((certificate) => {
            const isExpanded = certificate.id === expandedId;
            return (
              <View
                key={certificate.id}
                onLayout={(event) => scrollToExpanded(certificate.id, event.nativeEvent)}
              >
                <CertificateCheck
                  application={application}
                  certificate={certificate}
                  isExpanded={isExpanded}
                  isCheckable={isCheckable}
                  onToggle={() => selectCertificate(isExpanded ? null : certificate.id)}
                  onChecked={() => selectCertificate(undefined)}
                />
              </View>
            );
          })}
        </ListCard>
      </Section>
    </View>
  );
}
