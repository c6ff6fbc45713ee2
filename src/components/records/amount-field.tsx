import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Field } from '@/components/base/field';
import { IconButton } from '@/components/base/icon-button';
import { TextBox } from '@/components/base/text-box';
import { LIMITS } from '@/domain/limits';

import { amountFieldSchema } from './record-field-schemas';

interface AmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  unitLabel?: string | null;
}

/** A whole number that can be typed or stepped. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  unitLabel,
}: AmountFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const amount = amountFieldSchema.safeParse(value).data ?? 0;

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon="minus"
          label="One fewer"
          isDisabled={amount <= 1}
          onPress={() => onChange(String(amount - 1))}
        />
        <View className="flex-1">
          <TextBox
            aria-label={label}
            ref={ref}
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            isInvalid={fieldState.invalid}
            trailing={
              unitLabel ? (
                <AppText variant="data" color="foregroundMuted" className="max-w-[65%] text-right">
                  {unitLabel}
                </AppText>
              ) : null
            }
          />
        </View>
        <IconButton
          icon="plus"
          label="One more"
          isDisabled={amount >= LIMITS.amount}
          onPress={() => onChange(String(amount + 1))}
        />
      </View>
    </Field>
  );
}
