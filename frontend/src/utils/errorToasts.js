import { showToast } from '../stores/toastStore';
import { getErrorMessage } from './errorMessages';

const CONFLICT_STATUS = 409;

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}

/** The refetch after a conflict removes the control that would show the error, so a toast does. */
export function showConflictToast(error) {
  if (error.status === CONFLICT_STATUS) showErrorToast(error);
}
