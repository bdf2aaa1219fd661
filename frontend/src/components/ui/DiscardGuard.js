import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../i18n';
import ConfirmSheet from './ConfirmSheet';

/** Asks before the screen closes with unsaved input. `mutation`, if given, saves it. */
export default function DiscardGuard({ isDirty, mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const hasUnsavedInput = isDirty && !mutation?.isPending && !mutation?.isSuccess;

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
