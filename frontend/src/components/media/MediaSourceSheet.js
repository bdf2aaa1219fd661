import { Linking } from 'react-native';
import { translateKey, useTranslation } from '../../i18n';
import { pickFromCamera, pickFromFiles, pickFromLibrary } from '../../utils/mediaPickers';
import { BottomSheet, Button, ListCard, ListRow, Notice } from '../ui';
import { useMediaPicker } from './useMediaPicker';

export function getAddMediaLabel(kinds) {
  const labelKind = kinds.find((kind) => kind !== 'photo') ?? 'photo';
  return translateKey(`media.add.${labelKind}`);
}

function listSources(kinds, maxCount) {
  return [
    kinds.includes('photo') && {
      name: 'photo',
      icon: 'camera',
      usesCamera: true,
      pickFiles: () => pickFromCamera('photo'),
    },
    kinds.includes('video') && {
      name: 'video',
      icon: 'videocam',
      usesCamera: true,
      pickFiles: () => pickFromCamera('video'),
    },
    kinds.some((kind) => kind !== 'pdf') && {
      name: 'library',
      icon: 'images',
      pickFiles: () => pickFromLibrary(kinds, maxCount),
    },
    kinds.includes('pdf') && {
      name: 'file',
      icon: 'document-text',
      pickFiles: () => pickFromFiles(kinds, maxCount),
    },
  ].filter(Boolean);
}

/**
 * Offers the camera, the library and files. `onPick` gets files for `useUploads`.
 *
 *   <MediaSourceSheet {...disclosure} kinds={['photo', 'pdf']} onPick={uploader.addFiles} />
 */
export default function MediaSourceSheet({
  isVisible,
  kinds = ['photo'],
  maxCount = 1,
  onPick,
  onClose,
}) {
  const { t } = useTranslation();
  const picker = useMediaPicker({ maxCount, onPick, onClose });
  const { deniedPermission } = picker;

  function closeSheet() {
    picker.clearDeniedPermission();
    onClose();
  }

  function openCameraSettings() {
    picker.clearDeniedPermission();
    Linking.openSettings();
  }

  return (
    <BottomSheet
      isVisible={isVisible && !picker.isPicking}
      title={getAddMediaLabel(kinds)}
      onClose={closeSheet}
      onDismiss={picker.handleSheetDismiss}
    >
      {deniedPermission?.canAskAgain && <Notice tone="error" message={t('media.cameraDenied')} />}
      {deniedPermission && !deniedPermission.canAskAgain && (
        <>
          <Notice tone="error" message={t('media.cameraBlocked')} />
          <Button isCompact label={t('common.openSettings')} onPress={openCameraSettings} />
        </>
      )}
      <ListCard>
        {listSources(kinds, maxCount).map((source) => (
          <ListRow
            key={source.name}
            icon={source.icon}
            title={t(`media.sources.${source.name}`)}
            subtitle={t(`media.sourceHints.${source.name}`)}
            onPress={() => picker.selectSource(source)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
