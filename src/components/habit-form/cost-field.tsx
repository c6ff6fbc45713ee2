import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/base/app-text';
import { TextField } from '@/components/base/text-field';
import { convertToCents } from '@/domain/money';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

import { costFieldSchema } from './cost-field-schema';
import type { HabitFormControl } from './habit-form-schema';

const DAYS_PER_YEAR = 365;

export function CostField({ control }: { control: HabitFormControl }): ReactElement {
  const { formatMoney, formatMoneyInput } = useFormatter();
  const { currency } = useAppSelector(selectSettings);
  const dailyCost = costFieldSchema.safeParse(useWatch({ control, name: 'dailyCost' })).data;

  return (
    <TextField
      control={control}
      name="dailyCost"
      label="Daily cost"
      inputMode="decimal"
      placeholder={formatMoneyInput(0)}
      isOptional
      leading={
        <AppText variant="data" color="foregroundMuted">
          {currency}
        </AppText>
      }
      trailing={
        dailyCost ? (
          <AppText variant="data" color="clean" maxFontSizeMultiplier={1.2} className="max-w-[50%] text-right">
            {formatMoney(convertToCents(dailyCost) * DAYS_PER_YEAR)} a year
          </AppText>
        ) : null
      }
    />
  );
}
