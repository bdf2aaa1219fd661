import DocumentFormScreen from './DocumentFormScreen';
import ServiceRecordFormScreen from './ServiceRecordFormScreen';
import VehicleFormScreen from './VehicleFormScreen';
import VehicleScreen from './VehicleScreen';

export const vehicleRoutes = {
  Vehicle: VehicleScreen,
  VehicleForm: VehicleFormScreen,
  VehicleDocumentForm: DocumentFormScreen,
  ServiceRecordForm: ServiceRecordFormScreen,
};
