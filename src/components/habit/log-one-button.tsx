import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { useLogAmount } from '@/components/records/use-log-amount';
import type { Habit } from '@/domain/schemas';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';

/** Logs an amount of 1 at the current time. */
export function LogOneButton({ habit }: { habit: Habit }): ReactElement {
  const { clock, createId } = useServices();
  const { addUseLog } = useLogAmount();
  return (
    <Button
      label="+1"
      accessibilityLabel={`Log one for ${habit.name}`}
      variant="secondary"
      isCompact
      className="min-w-11"
      onPress={() => addUseLog({ id: createId(), habitId: habit.id, at: readTimestamp(clock), amount: 1 })}
    />
  );
}
