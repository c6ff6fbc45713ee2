import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Dial } from '@/components/base/dial';
import { Emoji } from '@/components/base/emoji';
import { Screen } from '@/components/base/screen';
import { ScreenFooter } from '@/components/base/screen-footer';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { ConqueredBadge } from '@/components/habit/conquered-badge';
import { DialFigure } from '@/components/habit/dial-figure';
import { getToneMessage } from '@/constants/tone-messages';
import { getStreakLabel } from '@/formatting/habit-text';
import { selectNoun } from '@/formatting/number-formatter';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';
import { useHabitColor } from '@/hooks/use-habit-color';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { selectHabitTone, type HabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';

import { BackupReminder } from './backup-reminder';
import { Confetti } from './confetti';

interface CelebrationProps {
  overview: HabitOverview;
  hasBackupReminder: boolean;
  onClose: () => void;
}

/** `overview` must have a reached milestone. The highest one is celebrated. */
export function Celebration({ overview, hasBackupReminder, onClose }: CelebrationProps): ReactElement {
  const { habit, summary } = overview;
  const milestone = summary.reachedMilestones.reduce((_, laterMilestone) => laterMilestone);
  const navigation = useAppNavigation();
  const color = useHabitColor(overview);
  const tone = useAppSelector((state) => selectHabitTone(state, habit));
  const dialSize = Math.min(250, useWindowDimensions().height * 0.29);
  const title = `${useFormatter().formatMilestone(milestone)} ${getStreakLabel(habit.mode)}`;
  useAndroidBack(onClose);
  useAnnouncement(`Milestone reached: ${title}`);

  const handleShare = (): void => {
    onClose();
    navigation.navigate('ShareCard', { habitId: habit.id });
  };

  return (
    <View role="dialog" aria-label="Milestone reached" onAccessibilityEscape={onClose} className="flex-1">
      <Screen isGold={summary.isConquered}>
        <ScreenScrollView hasFooter>
          <View className="grow items-center justify-center gap-3 px-2 pt-4">
            <Dial size={dialSize} progress={1} color={color}>
              <Emoji emoji={habit.emoji} size={dialSize * 0.14} />
              <DialFigure
                dialSize={dialSize}
                value={String(milestone.quantity)}
                label={selectNoun(milestone.quantity, milestone.unit)}
              />
            </Dial>
            <AppText variant="label" color={summary.isConquered ? 'conquered' : 'highlight'} className="mt-4">
              Milestone reached
            </AppText>
            <AppText role="heading" variant="title" className="text-center">
              {title}
            </AppText>
            {summary.isConquered && <ConqueredBadge />}
            <View className="gap-0.5">
              <AppText variant="bodyStrong" className="text-center">
                {habit.name}
              </AppText>
              <AppText color="foregroundMuted" className="text-center">
                {getToneMessage(tone, 'milestone', summary.reachedMilestones.length - 1)}
              </AppText>
            </View>
          </View>
          {hasBackupReminder && <BackupReminder />}
        </ScreenScrollView>
        <ScreenFooter>
          <Button label="Share" icon="share" onPress={handleShare} />
          <Button label="Keep going" variant="secondary" onPress={onClose} />
        </ScreenFooter>
        <Confetti isGold={summary.isConquered} />
      </Screen>
    </View>
  );
}
