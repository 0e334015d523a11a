import { useForm, type DefaultValues, type FieldErrors, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { describeFieldIssue } from '../lib/format/errors';

/** A form validated by the domain schema that the server also uses, with translated messages. */
export function useSchemaForm<Values extends FieldValues, Output>(schema: z.ZodType<Output>, defaultValues: Values) {
  const form = useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors = {};
      for (const issue of result.error.issues) {
        errors[String(issue.path[0])] ??= { type: issue.code, message: describeFieldIssue(issue) };
      }
      return { values: {}, errors: errors as FieldErrors<Values> };
    },
  });

  /** Validates, shows any errors, and otherwise calls `save`. Resolves with whether it saved. */
  async function submitForm(save: (values: Output) => Promise<boolean>): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      isSaved = await save(values);
    })();
    return isSaved;
  }

  return { ...form, submitForm };
}
