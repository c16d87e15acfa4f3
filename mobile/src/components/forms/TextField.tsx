import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import Field from './Field';
import FormInput, { type FormInputProps } from './FormInput';

/** A form's text input, with its label and its error. */
export default function TextField<Values extends FieldValues, Output>(
  props: FormInputProps<Values, Output>,
): ReactElement {
  const { fieldState } = useController({ control: props.control, name: props.name });
  return (
    <Field label={props.label} error={fieldState.error?.message}>
      <FormInput {...props} />
    </Field>
  );
}
