import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {applyFormValues} from '../utils/reading';
import {useDiscardGuard} from './useDiscardGuard';

/**
 * Edits the label and note of `reading`. `submitForm` passes the edited reading
 * to `writeReading` and closes the screen unless that promise rejects.
 */
export function useReadingForm(reading, writeReading) {
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: {label: reading.label, note: reading.note ?? ''},
  });
  const {errors, isDirty, isSubmitting} = formState;
  const discardGuard = useDiscardGuard(isDirty);
  // A ref, because a second tap can arrive before the next render.
  const isWriteStartedRef = useRef(false);

  const submitForm = handleSubmit(async values => {
    if (isWriteStartedRef.current) {
      return;
    }
    isWriteStartedRef.current = true;
    try {
      await writeReading(applyFormValues(reading, values));
      discardGuard.closeScreen();
    } catch {
      isWriteStartedRef.current = false;
      setError('root', {message: "Couldn't save reading"});
    }
  });

  return {
    reading,
    control,
    isDirty,
    // Hidden during a retry, so that a repeated failure is announced again.
    errorMessage: isSubmitting ? undefined : errors.root?.message,
    discardGuard,
    submitForm,
  };
}
