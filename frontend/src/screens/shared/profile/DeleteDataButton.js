import { Button, ConfirmSheet, ListCard, ListRow } from '../../../components/ui';
import { useRequestDeletion } from '../../../hooks/profileHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { endLoginLocally } from '../../../stores/loginStore';
import { showToast } from '../../../stores/toastStore';

/** Asks for the account's deletion after saying what that means for a user of `role`. */
export default function DeleteDataButton({ role }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const mutation = useRequestDeletion({
    onSuccess: async ({ isDeferred }) => {
      showToast(isDeferred ? t('privacy.deferred') : t('privacy.inProgress'));
      if (!isDeferred) await endLoginLocally();
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('privacy.deleteMyData')}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        title={t('privacy.confirmTitle')}
        message={t('privacy.confirmMessage')}
        confirmLabel={t('privacy.confirm')}
        mutation={mutation}
        onConfirm={mutation.mutate}
      >
        <ListCard>
          <ListRow
            icon="trash"
            tone="error"
            title={t('privacy.erasedTitle')}
            subtitle={t(`privacy.erased.${role}`)}
          />
          <ListRow
            icon="archive"
            tone="neutral"
            title={t('privacy.keptTitle')}
            subtitle={t(`privacy.kept.${role}`)}
          />
          {role !== 'reviewer' && (
            <ListRow
              icon="hourglass"
              tone="warning"
              title={t('privacy.openJobsTitle')}
              subtitle={t(`privacy.openJobs.${role}`)}
            />
          )}
        </ListCard>
      </ConfirmSheet>
    </>
  );
}
