import { useNavigation } from '@react-navigation/native';
import { useServiceRecords, useVehicleDocuments } from '../../../hooks/vehicleRecordHooks';
import { useTranslation } from '../../../i18n';
import DocumentRow from './DocumentRow';
import RecordSection from './RecordSection';
import ServiceRecordRow from './ServiceRecordRow';

/** A vehicle's documents and its service history. */
export default function VehicleRecords({ vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documentsQuery = useVehicleDocuments(vehicleId);
  const recordsQuery = useServiceRecords(vehicleId);

  function openDocumentForm(document) {
    navigation.navigate('VehicleDocumentForm', { vehicleId, document });
  }

  function openRecord(record) {
    if (record.jobId) navigation.navigate('Job', { jobId: record.jobId });
    else navigation.navigate('ServiceRecordForm', { vehicleId, record });
  }

  return (
    <>
      <RecordSection
        title={t('vehicleDocuments.title')}
        query={documentsQuery}
        renderRow={(document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => openDocumentForm(document)}
          />
        )}
        empty={{
          icon: 'documents',
          title: t('vehicleDocuments.emptyTitle'),
          subtitle: t('vehicleDocuments.emptyMessage'),
        }}
        addLabel={t('vehicleDocuments.add')}
        onAdd={openDocumentForm}
      />
      <RecordSection
        title={t('serviceHistory.title')}
        query={recordsQuery}
        renderRow={(record) => (
          <ServiceRecordRow key={record.id} record={record} onPress={() => openRecord(record)} />
        )}
        empty={{
          icon: 'construct',
          title: t('serviceHistory.emptyTitle'),
          subtitle: t('serviceHistory.emptyMessage'),
        }}
        addLabel={t('serviceHistory.add')}
        onAdd={() => navigation.navigate('ServiceRecordForm', { vehicleId })}
      />
    </>
  );
}
