import { useTranslation } from '../../i18n';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Row from './Row';

/**
 * Asks before an action, and shows the progress and failure of its `mutation`.
 *
 *   <ConfirmSheet {...disclosure} title={title} confirmLabel={label} mutation={deletion} onConfirm={deleteItem} />
 */
export default function ConfirmSheet({
  confirmLabel,
  variant = 'danger',
  mutation,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();

  function closeSheet() {
    if (mutation?.isError) mutation.reset();
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={mutation?.error} />
      <Row wrap gap="sm">
        <Button variant="secondary" flex={1} label={t('common.back')} onPress={closeSheet} />
        <Button
          variant={variant}
          flex={2}
          label={confirmLabel}
          isBusy={mutation?.isPending}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
  return <BottomSheet footer={footer} onClose={closeSheet} {...sheetProps} />;
}
