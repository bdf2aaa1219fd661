import { useWatch } from 'react-hook-form';
import { usePostcode } from '../../../hooks/postcodeHooks';
import NearbySummary from './NearbySummary';

/** The workshops around the typed postcode, once that is known. */
export default function PostcodeSummary({ control }) {
  const centre = usePostcode(useWatch({ control, name: 'postcode' })).data;
  return centre ? <NearbySummary position={centre} /> : null;
}
