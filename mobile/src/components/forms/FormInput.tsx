import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import Input, { type InputProps } from './Input';

export interface FormInputProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export default function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormInputProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value}
      invalid={fieldState.invalid}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
