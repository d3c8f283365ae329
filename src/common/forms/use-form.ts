import { useRef, useState } from 'react';
import * as v from 'valibot';

import { useServices } from '../../services/services-context';
import { useDiscardConfirmation } from './use-discard-confirmation';

type FormValues = Record<string, string | number | boolean | null>;

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: v.GenericSchema<Values, Output>;
  /** Resolves to `canceled` to keep the form open, such as after a declined confirmation. */
  save: (output: Output) => Promise<'saved' | 'canceled'>;
}

export interface Form<Values> {
  values: Values;
  /** The first message of each invalid field, from the first Save on. */
  errors: Record<string, string | undefined>;
  /** The rejection of the last `save`, or `null`. */
  saveError: unknown;
  setValue: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  submit: () => Promise<void>;
  /** Closes the form without confirmation, such as after deleting its record. */
  close: () => void;
}

function getFieldErrors(issues: readonly v.GenericIssue[]): Record<string, string | undefined> {
  const errors: Record<string, string | undefined> = {};
  for (const issue of issues) errors[v.getDotPath(issue) ?? ''] ??= issue.message;
  return errors;
}

/** Validates, saves at most once, closes on success, and keeps the input on failure. */
export function useForm<Values extends FormValues, Output>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { haptics } = useServices();
  const [initialValues] = useState(options.initialValues);
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);
  const isSaveLocked = useRef(false);
  const hasChanges = Object.keys(values).some((name) => values[name] !== initialValues[name]);
  const close = useDiscardConfirmation(hasChanges);
  const result = v.safeParse(options.schema, values);

  async function submit(): Promise<void> {
    setWasSubmitted(true);
    if (!result.success || isSaveLocked.current) return;
    isSaveLocked.current = true;
    setSaveError(null);
    try {
      if ((await options.save(result.output)) === 'saved') {
        // The lock stays: the form remains tappable during its closing transition.
        haptics.playEffect('success');
        return close();
      }
    } catch (error) {
      setSaveError(error);
    }
    isSaveLocked.current = false;
  }

  return {
    values,
    errors: wasSubmitted && result.issues ? getFieldErrors(result.issues) : {},
    saveError,
    setValue: (name, value) => setValues((current) => ({ ...current, [name]: value })),
    submit,
    close,
  };
}
