import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { ChoiceChips, MultiChoiceChips, type Option } from './Chip';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import { TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface ChoiceProps extends FieldProps {
  options: readonly Option<unknown>[];
  multiple?: boolean;
  scroll?: boolean;
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  options,
  multiple,
  scroll,
  ...props
}: Bound<Values, Output> & ChoiceProps) {
  const { field, fieldState } = useController({ control, name });
  const chips = { label: props.label, options, scroll, value: field.value, onChange: field.onChange };
  return (
    <Field {...props} error={fieldState.error?.message}>
      {multiple ? <MultiChoiceChips {...chips} /> : <ChoiceChips {...chips} />}
    </Field>
  );
}
