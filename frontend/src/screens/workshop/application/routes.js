import ApplicationStatusScreen from './ApplicationStatusScreen';
import CertificateFormScreen from './documents/CertificateFormScreen';
import ApplicationFormScreen from './form/ApplicationFormScreen';

export const applicationRoutes = {
  ApplicationStatus: ApplicationStatusScreen,
  ApplicationForm: ApplicationFormScreen,
  CertificateForm: CertificateFormScreen,
};
