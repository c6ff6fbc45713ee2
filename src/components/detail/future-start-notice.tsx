import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { useRecordSheets } from '@/components/records/use-record-sheets';
import { isBefore } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectNow } from '@/store/selectors';

/** Explains a counter that stands at zero because the clock was set back before the streak's start. */
export function FutureStartNotice({ overview: { habit, history } }: { overview: HabitOverview }): ReactElement | null {
  const { formatTimestamp } = useFormatter();
  const { openResetSheet } = useRecordSheets();
  const isInFuture = useAppSelector((state) => isBefore(selectNow(state), history.streakStartAt));
  if (!isInFuture) return null;

  const reset = history.resets.at(-1);
  const subject = reset ? 'Your latest reset' : 'Your start';
  return (
    <>
      <Notice
        text={`${subject} (${formatTimestamp(history.streakStartAt)}) is ahead of this phone's clock, so the counter is waiting. Check the clock, or change the date.`}
      />
      {reset && <Button label="Edit that reset" variant="secondary" onPress={() => openResetSheet({ habit, reset })} />}
    </>
  );
}
