import { ChipGroup } from '../../../components/ui';
import { useUpdateRequest } from '../../../hooks/requestHooks';
import { getErrorMessage } from '../../../utils/errorMessages';
import { EMERGENCY_CATEGORIES, getCategoryLabel } from '../../../utils/jobLabels';

/** Saves an emergency's problem on each tap. Tapping the selected one clears it. */
export default function ProblemChips({ job }) {
  const update = useUpdateRequest(job.id);
  const { category } = update.isPending ? update.variables : job;
  return (
    <ChipGroup
      options={EMERGENCY_CATEGORIES.map((value) => ({ value, label: getCategoryLabel(value) }))}
      value={category}
      error={update.error && getErrorMessage(update.error)}
      onChange={(value) => update.mutate({ category: value === category ? null : value })}
    />
  );
}
