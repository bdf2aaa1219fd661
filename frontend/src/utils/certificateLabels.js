import { translateKey } from '../i18n';

export const CERTIFICATE_ICONS = {
  business_registration: 'briefcase',
  liability_insurance: 'umbrella',
  trade_register: 'hammer',
  qualification: 'ribbon',
  other: 'document-text',
};

export function getCertificateTitle({ kind, title }) {
  return kind === 'other' ? title : translateKey(`certificateKinds.${kind}`);
}
