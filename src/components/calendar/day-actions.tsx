import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon, type IconName } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import type { ColorToken } from '@/constants/theme';
import { getDayStatus } from '@/domain/day-status';
import { applyAlpha } from '@/formatting/color';
import { getCleanDayLabel } from '@/formatting/habit-text';
import { selectNoun } from '@/formatting/number-formatter';
import { useTheme } from '@/hooks/use-theme';

import { useDayCommands, type EditedDay } from './use-day-commands';

interface DayActionProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  description: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function DayAction({ icon, color, title, description, isDisabled, onPress }: DayActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card border border-outline bg-cardRaised px-3 py-2.5"
    >
      <View
        className="h-10 w-10 items-center justify-center rounded-xl"
        style={{ backgroundColor: applyAlpha(colors[color], 0.16) }}
      >
        <Icon name={icon} size={18} color={color} />
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="foregroundMuted">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

function getMarkCleanState({
  overview: { history, today },
  date,
  records,
}: EditedDay): Pick<DayActionProps, 'description' | 'isDisabled'> {
  const cleanDayLabel = getCleanDayLabel(history.habit.mode);
  const resetCount = records.resets.length;
  if (resetCount > 0) return { description: `Removes this day's ${selectNoun(resetCount, 'reset')}.` };
  if (date === today) return { description: 'Today counts once it is over.', isDisabled: true };
  if (getDayStatus(history, date, today) === 'clean')
    return { description: `Already ${cleanDayLabel}.`, isDisabled: true };
  return { description: `Counts this day as ${cleanDayLabel}.` };
}

/** An action without an effect is disabled, not hidden, so that the others keep their position between days. */
export function DayActions(day: EditedDay): ReactElement {
  const { overview, records } = day;
  const { isBeforeStart, markClean, addRelapse, logAmount, clear, moveStart } = useDayCommands(day);
  const hasEntries = records.override !== undefined || records.resets.length + records.useLogs.length > 0;

  return (
    <View className="gap-2">
      {isBeforeStart && records.override?.status === 'clean' && (
        <DayAction
          icon="flag"
          color="link"
          title="Move my start date here"
          description="Counts every day from this one."
          onPress={moveStart}
        />
      )}
      <DayAction icon="check" color="clean" title="Mark clean" onPress={markClean} {...getMarkCleanState(day)} />
      <DayAction
        icon="rotate-ccw"
        color="relapse"
        title="Add relapse"
        description={isBeforeStart ? 'Marks the day. Your streak stays.' : 'Choose the time and the cause.'}
        isDisabled={isBeforeStart && records.override?.status === 'relapse'}
        onPress={addRelapse}
      />
      {overview.habit.mode === 'cutback' && (
        <DayAction
          icon="plus"
          color="overLimit"
          title="Log use"
          description="Add an amount to this day."
          onPress={logAmount}
        />
      )}
      <DayAction
        icon="x"
        color="foregroundMuted"
        title="Clear"
        description="Removes what you entered."
        isDisabled={!hasEntries}
        onPress={clear}
      />
    </View>
  );
}
