import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import PostcodeField from '../../../../components/PostcodeField';
import { FormField } from '../../../../components/ui';
import { usePostcode } from '../../../../hooks/postcodeHooks';

/** The pin follows each postcode that resolves, so a mismatch means that this one did not. */
function validatePostcode(text, { pin }) {
  if (text.trim() === '') return 'required';
  return text.replace(/\D/g, '') === pin?.postcode || 'unknown_postcode';
}

const POSTCODE_RULES = { validate: validatePostcode };

/** The `postcode` of `form`. Each new one moves the form's `pin` to its centre. */
export default function WorkshopPostcodeField({ form }) {
  const postcodeText = useWatch({ control: form.control, name: 'postcode' });
  const postcodeCentre = usePostcode(postcodeText).data;

  useEffect(() => {
    if (!postcodeCentre || postcodeCentre.postcode === form.getValues('pin')?.postcode) return;
    const { postcode, city, lat, lng } = postcodeCentre;
    form.setValue('pin', { postcode, city, lat, lng });
    form.clearErrors('postcode');
    // The keyboard would cover the map that appears below this field.
    Keyboard.dismiss();
  }, [form, postcodeCentre]);

  return (
    <FormField as={PostcodeField} control={form.control} name="postcode" rules={POSTCODE_RULES} />
  );
}
