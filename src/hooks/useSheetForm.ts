import { type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';
import { describeError } from '../utils/errorMessages';

/** What a form's values stand for, or a message for each invalid field. */
export type FormResult<Values, Saved> =
  | { record: Saved }
  | { errors: FormikErrors<Values> };

interface SheetFormOptions<Values, Saved> {
  initialValues: Values;
  parseValues(values: Values): FormResult<Values, Saved>;
  saveRecord(record: Saved): Promise<unknown>;
  onClose(): void;
}

interface SheetForm<Values> {
  values: Values;
  /** Empty until the first attempt to save. */
  errors: FormikErrors<Values>;
  setValue<Name extends keyof Values & string>(
    name: Name,
    value: Values[Name],
  ): void;
  sheetProps: {
    isDirty: boolean;
    isSubmitting: boolean;
    error?: string;
    onSubmit(): void;
    onClose(): void;
  };
}

/** Formik state for a `FormSheet`, which closes once its record is saved. */
export function useSheetForm<Values extends object, Saved>({
  initialValues,
  parseValues,
  saveRecord,
  onClose,
}: SheetFormOptions<Values, Saved>): SheetForm<Values> {
  const [error, setError] = useState<string>();
  const formik = useFormik({
    initialValues,
    validate: values => {
      const result = parseValues(values);
      return 'errors' in result ? result.errors : {};
    },
    onSubmit: async values => {
      const result = parseValues(values);
      if ('record' in result) {
        await saveRecord(result.record).then(onClose, saveError =>
          setError(describeError(saveError)),
        );
      }
    },
  });
  return {
    values: formik.values,
    errors: formik.submitCount > 0 ? formik.errors : {},
    setValue: formik.setFieldValue,
    sheetProps: {
      isDirty: formik.dirty,
      isSubmitting: formik.isSubmitting,
      error,
      onSubmit: formik.submitForm,
      onClose,
    },
  };
}
