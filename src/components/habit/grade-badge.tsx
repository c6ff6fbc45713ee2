import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import type { ColorToken } from '@/constants/theme';
import type { HabitSummary } from '@/domain/habit-summary';
import { applyAlpha } from '@/formatting/color';
import { formatGrade } from '@/formatting/habit-text';
import { useTheme } from '@/hooks/use-theme';

/** Low grades are neutral, not red: the grade never shames. */
export function getGradeColor({ grade, isConquered }: HabitSummary): ColorToken {
  if (isConquered) return 'conquered';
  if (grade.startsWith('A')) return 'clean';
  if (grade.startsWith('B')) return 'link';
  return grade.startsWith('C') ? 'overLimit' : 'foregroundMuted';
}

export function GradeBadge({ summary }: { summary: HabitSummary }): ReactElement {
  const { colors } = useTheme();
  const color = getGradeColor(summary);
  return (
    <View
      className="min-h-9 min-w-11 items-center justify-center rounded-xl border px-2"
      style={{ backgroundColor: applyAlpha(colors[color], 0.1), borderColor: applyAlpha(colors[color], 0.4) }}
    >
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.3}>
        {formatGrade(summary.grade)}
      </AppText>
    </View>
  );
}
