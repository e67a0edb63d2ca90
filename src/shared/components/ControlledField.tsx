import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from './FormField';

interface ControlledFieldProps<Values extends FieldValues> extends FormFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  onEdit?: () => void;
}

/** A `FormField` whose value lives in a react-hook-form form. */
export function ControlledField<Values extends FieldValues>({
  control,
  name,
  onEdit,
  ...fieldProps
}: ControlledFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <FormField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onEdit?.();
          }}
        />
      )}
    />
  );
}
