import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Parsed> extends FieldProps {
  form: { control: Control<Values, unknown, Parsed> };
  name: FieldPath<Values>;
}

/** A Field bound to one text value of a `useSchemaForm`. */
export function FormField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      {...props}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
