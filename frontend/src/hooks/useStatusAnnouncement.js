import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { translateKey } from '../i18n';
import { playSuccessHaptic } from '../utils/haptics';

/** Announces each status that `job` enters while the screen is focused, then calls `onChange`. */
export function useStatusAnnouncement(job, onChange) {
  const navigation = useNavigation();
  const previousJobRef = useRef(job);

  useEffect(() => {
    const previousJob = previousJobRef.current;
    previousJobRef.current = job;
    const hasNewStatus = job && previousJob?.id === job.id && previousJob.status !== job.status;
    if (!hasNewStatus || !navigation.isFocused()) return;

    const status = translateKey(`jobStatuses.${job.status}`);
    AccessibilityInfo.announceForAccessibility(translateKey('job.statusChanged', { status }));
    if (job.status === 'in_progress') playSuccessHaptic();
    onChange?.();
  }, [job, navigation, onChange]);
}
