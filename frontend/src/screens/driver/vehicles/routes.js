import VehicleFormScreen from './VehicleFormScreen';

export const vehicleRoutes = { VehicleForm: VehicleFormScreen };
