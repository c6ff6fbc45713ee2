import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { countCodePoints } from '@/domain/text';

import { Field } from './field';
import { TextBox, type TextBoxProps } from './text-box';

const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<TextBoxProps, 'aria-label' | 'maxLength'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Shows a counter near this length. Longer text is reported by the schema, never truncated. */
  lengthLimit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional = false,
  hint,
  lengthLimit = Infinity,
  ...textBoxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const length = countCodePoints(value);

  return (
    <Field
      label={isOptional ? `${label} · optional` : label}
      status={length >= lengthLimit * COUNTER_THRESHOLD ? `${length} of ${lengthLimit}` : undefined}
      hint={hint}
      shouldFillHeight={textBoxProps.shouldFillHeight}
      error={fieldState.error?.message}
    >
      <TextBox
        aria-label={label}
        ref={ref}
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        {...textBoxProps}
      />
    </Field>
  );
}
