import type { ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { useFormatter } from '@/hooks/use-formatter';
import { selectTotalMoneySavedCents } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';

export function HomeTotals({ habitCount }: { habitCount: number }): ReactElement {
  const { formatCount, formatMoney } = useFormatter();
  const moneySavedCents = useAppSelector(selectTotalMoneySavedCents);
  return (
    <AppText variant="label" color="foregroundMuted" className="pb-3">
      {formatCount(habitCount, 'habit')}
      {moneySavedCents > 0 && ` · ${formatMoney(moneySavedCents)} saved`}
    </AppText>
  );
}
