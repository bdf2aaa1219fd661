import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { applyFieldErrors } from '../../../../utils/forms';

/** A form over the fields of `step`. Every keystroke is stored, so a restart loses nothing. */
export function useStepForm({ values, persistDraft, updateDraft }, { fields, serverError }) {
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map((name) => [name, values[name]])),
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        persistDraft({ values: form.getValues() });
      },
    });
    return () => {
      unsubscribe();
      updateDraft({ values: form.getValues() });
    };
  }, [form, persistDraft, updateDraft]);

  useEffect(() => {
    if (serverError) applyFieldErrors(form, serverError);
  }, [form, serverError]);

  return form;
}
