import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { SectionLabel } from '@/components/base/section-label';
import { calculateCleanPercent, countDayStatuses, listWeeks } from '@/domain/calendar';
import { getDayStatus, type DayStatus } from '@/domain/day-status';
import { addMonthsToDate } from '@/domain/time/local-date';
import { DAYS_PER_WEEK } from '@/domain/time/units';
import { getCleanDayLabel } from '@/formatting/habit-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/selectors';

const MONTH_COUNT = 6;
const CELL_PITCH = 12;
const CELL_SIZE = 10;

/** Relapses are circles and over-limit days are diamonds, so colour is not the only signal. */
function HeatmapCell({ status, x, y }: { status: DayStatus; x: number; y: number }): ReactElement {
  const { colors } = useTheme();
  const radius = CELL_SIZE / 2;
  switch (status) {
    case 'relapse':
      return <Circle cx={x + radius} cy={y + radius} r={radius} fill={colors.relapseFill} />;
    case 'overLimit':
      return (
        <Path
          d={`M${x + radius} ${y}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`}
          fill={colors.overLimitFill}
        />
      );
    case 'inProgress':
      return (
        <Rect
          x={x + 0.5}
          y={y + 0.5}
          width={CELL_SIZE - 1}
          height={CELL_SIZE - 1}
          rx={2}
          fill="none"
          stroke={colors.link}
        />
      );
    default:
      return (
        <Rect
          x={x}
          y={y}
          width={CELL_SIZE}
          height={CELL_SIZE}
          rx={2.5}
          fill={status === 'clean' ? colors.cleanFill : colors.inactiveTrack}
          fillOpacity={status === 'clean' ? 1 : 0.5}
        />
      );
  }
}

export function Heatmap({ overview: { history, today } }: { overview: HabitOverview }): ReactElement {
  const { formatCount } = useFormatter();
  const weeks = listWeeks(addMonthsToDate(today, -MONTH_COUNT), today, useAppSelector(selectLocale).firstWeekdayIndex);
  const dates = weeks.flat().filter((date) => date <= today);
  const counts = countDayStatuses(history, dates, today);
  const cleanPercent = calculateCleanPercent(counts);
  const cleanDayLabel = getCleanDayLabel(history.habit.mode);
  const width = weeks.length * CELL_PITCH;
  const height = DAYS_PER_WEEK * CELL_PITCH;
  const description = [
    `${formatCount(counts.clean, 'day')} ${cleanDayLabel}`,
    formatCount(counts.relapse, 'relapse day'),
    counts.overLimit > 0 && `${counts.overLimit} over the limit`,
  ];

  return (
    <Card>
      <SectionLabel label={`Last ${MONTH_COUNT} months`}>
        {cleanPercent !== null && (
          <AppText variant="data" color="foregroundMuted">
            {cleanPercent}% {cleanDayLabel}
          </AppText>
        )}
      </SectionLabel>
      <View
        accessible
        role="img"
        aria-label={description.filter(Boolean).join(', ')}
        style={{ aspectRatio: width / height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {dates.map((date, index) => (
            <HeatmapCell
              key={date}
              status={getDayStatus(history, date, today)}
              x={Math.floor(index / DAYS_PER_WEEK) * CELL_PITCH}
              y={(index % DAYS_PER_WEEK) * CELL_PITCH}
            />
          ))}
        </Svg>
      </View>
    </Card>
  );
}
