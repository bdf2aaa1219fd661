import { translateKey } from '../i18n';

export const SERVICE_CATEGORIES = ['oil_change', 'brakes', 'tyres', 'inspection', 'other'];
export const EMERGENCY_CATEGORIES = [
  'battery',
  'flat_tyre',
  'wont_start',
  'out_of_fuel',
  'locked_out',
  'other',
];

const CATEGORY_ICONS = {
  battery: 'battery-charging',
  flat_tyre: 'aperture',
  wont_start: 'flash-off',
  out_of_fuel: 'speedometer',
  locked_out: 'key',
  oil_change: 'water',
  brakes: 'disc',
  tyres: 'aperture',
  inspection: 'clipboard',
  other: 'construct',
};

/** Only an emergency has no category. */
export function getCategoryLabel(category) {
  return category ? translateKey(`categories.${category}`) : translateKey('jobTypes.emergency');
}

export function getCategoryIcon(category) {
  return CATEGORY_ICONS[category] ?? 'warning';
}

export function getJobTitle({ type, category }) {
  return category === 'other' ? translateKey(`jobTypes.${type}`) : getCategoryLabel(category);
}

/** The vehicle of a deleted account has no make. */
export function getVehicleName({ make, model }) {
  return make ? `${make} ${model}` : translateKey('vehicles.vehicle');
}
