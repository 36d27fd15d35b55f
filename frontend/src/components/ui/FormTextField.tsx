import type { ComponentProps, ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { TextField } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form whose schema reports `FieldErrorCode` messages. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const getErrorText = useFieldErrorText();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          error={getErrorText(fieldState.error?.message)}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
        />
      )}
    />
  );
}
