import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../utils/errorMessages';
import Notice from './Notice';

/** Explains a failed request. It renders nothing without an `error`. */
export default function ErrorNotice({ error }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
  }, [error]);

  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
