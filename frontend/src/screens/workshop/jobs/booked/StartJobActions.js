import { useState } from 'react';
import { Button, ErrorNotice, FooterNote, Row } from '../../../../components/ui';
import { useJobMutation } from '../../../../hooks/jobHooks';
import { useLocationPermission } from '../../../../hooks/useLocationPermission';
import { useTranslation } from '../../../../i18n';
import { applyJobAction } from '../../../../services/jobService';
import { countDaysUntil } from '../../../../utils/dateFormat';
import StartJobSheet from './StartJobSheet';

/** "Start driving", and for a service job also "Start work" for work in the shop. */
export default function StartJobActions({ job }) {
  const { t } = useTranslation();
  const permission = useLocationPermission();
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);
  const mutation = useJobMutation(job.id, {
    mutationFn: (action) => applyJobAction(job.id, action),
  });
  const actions = ['start_driving', 'start_work'].filter((action) =>
    job.allowedActions.includes(action),
  );
  const isEarly = job.type === 'service' && countDaysUntil(job.appointmentAt) > 0;
  const needsPermission = (action) =>
    action === 'start_driving' && !permission.isGranted && permission.canAskAgain;

  function requestStart(action) {
    if (isEarly || needsPermission(action)) setUnconfirmedAction(action);
    else mutation.mutate(action);
  }

  // A denied permission must not keep the mechanic from a stranded driver.
  async function confirmStart() {
    setUnconfirmedAction(null);
    if (needsPermission(unconfirmedAction)) await permission.requestPermission();
    mutation.mutate(unconfirmedAction);
  }

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>{t(`workshopJobs.startNotes.${job.type}`)}</FooterNote>
      <Row wrap gap="sm">
        {actions.map((action) => (
          <Button
            key={action}
            flex={1}
            variant={action === actions.at(-1) ? 'primary' : 'secondary'}
            label={t(`workshopJobs.startActions.${action}`)}
            isBusy={mutation.isPending && mutation.variables === action}
            isDisabled={mutation.isPending && mutation.variables !== action}
            onPress={() => requestStart(action)}
          />
        ))}
      </Row>
      {unconfirmedAction && (
        <StartJobSheet
          job={job}
          action={unconfirmedAction}
          isEarly={isEarly}
          onConfirm={confirmStart}
          onClose={() => setUnconfirmedAction(null)}
        />
      )}
    </>
  );
}
