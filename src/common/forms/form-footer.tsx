import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { SaveErrorBanner } from './save-error-banner';
import type { Form } from './use-form';

interface FormFooterProps {
  form: Pick<Form<unknown>, 'errors' | 'saveError' | 'submit'>;
  /** What failed: "The contact was not saved". */
  failureTitle: string;
}

export function FormFooter({ form, failureTitle }: FormFooterProps): ReactElement {
  return (
    <>
      <SaveErrorBanner title={failureTitle} error={form.saveError} />
      {/* On a small phone, the invalid field can be scrolled out of view. */}
      {Object.keys(form.errors).length > 0 && <FieldError message="Check the fields above." />}
      <Button label="Save" onPress={form.submit} />
    </>
  );
}
