import { useWatch } from 'react-hook-form';
import LocationPrompt from '../../../components/map/LocationPrompt';
import PostcodeField from '../../../components/PostcodeField';
import { ChipGroup, FormField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { REQUIRED_TEXT } from '../../../utils/forms';

/** Chooses between the position of `device` and a postcode. */
export default function ServiceLocationFields({ control, device }) {
  const { t } = useTranslation();
  const locationSource = useWatch({ control, name: 'locationSource' });
  const postcodeField = (
    <FormField as={PostcodeField} control={control} name="postcode" rules={REQUIRED_TEXT} />
  );

  if (!device.position) {
    return (
      <LocationPrompt device={device} variant="secondary">
        {postcodeField}
      </LocationPrompt>
    );
  }

  const options = [
    { value: 'position', label: t('service.currentPosition') },
    { value: 'postcode', label: t('service.otherPostcode') },
  ];
  return (
    <>
      <FormField as={ChipGroup} control={control} name="locationSource" options={options} />
      {locationSource === 'postcode' && postcodeField}
    </>
  );
}
