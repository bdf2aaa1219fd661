import { showToast } from '../stores/toastStore';
import { getErrorMessage } from './errorMessages';

const CONFLICT_STATUS = 409;

/** The refetch after a conflict removes the control that would show the error, so a toast does. */
export function reportConflict(error) {
  if (error.status === CONFLICT_STATUS) showToast(getErrorMessage(error), 'error');
}
