import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Card } from '@/components/base/card';
import { Dial } from '@/components/base/dial';
import { Icon } from '@/components/base/icon';
import { ScreenFooter } from '@/components/base/screen-footer';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { DEFAULT_INTENSITY, IntensityField } from '@/components/records/intensity-field';
import { BRAND_ACCENT } from '@/constants/theme';
import type { Urge } from '@/domain/schemas';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import type { HabitOverview } from '@/store/habit-selectors';

import { HelplineButton } from './helpline-button';

const QUESTION = 'Did the urge pass?';

export type SosAnswer = Pick<Urge, 'passed' | 'intensity'>;

interface QuestionStepProps {
  overview: HabitOverview;
  onAnswer: (answer: SosAnswer) => void;
  onBreatheAgain: () => void;
}

export function QuestionStep({
  overview: { habit, summary },
  onAnswer,
  onBreatheAgain,
}: QuestionStepProps): ReactElement {
  const { haptics } = useServices();
  const { formatCount } = useFormatter();
  const [intensity, setIntensity] = useState(DEFAULT_INTENSITY);
  const dialSize = Math.min(170, useWindowDimensions().height * 0.19);
  const streakText =
    summary.streakDayCount > 1
      ? `Your ${formatCount(summary.streakDayCount, 'day')} stay as they are.`
      : 'Your counter keeps running.';
  useAnnouncement(QUESTION);
  useEffect(() => haptics.play('success'), [haptics]);

  return (
    <>
      <ScreenHeader hasCloseButton />
      <ScreenScrollView hasFooter>
        <View className="grow items-center justify-center gap-2.5">
          <Dial size={dialSize} progress={1} color={BRAND_ACCENT}>
            <Icon name="wind" size={dialSize * 0.3} color="highlight" />
          </Dial>
          <AppText role="heading" variant="subtitle" className="mt-1 text-center">
            {QUESTION}
          </AppText>
          <AppText color="foregroundMuted" className="text-center">
            {`Either answer is fine.\n${streakText}`}
          </AppText>
        </View>
        <Card>
          <IntensityField value={intensity} onChange={setIntensity} />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <View className="flex-row gap-2.5">
          <Button
            label="No"
            variant="secondary"
            className="flex-1"
            onPress={() => onAnswer({ passed: false, intensity })}
          />
          <Button label="Yes" className="flex-1" onPress={() => onAnswer({ passed: true, intensity })} />
        </View>
        <View className="-mx-3 flex-row flex-wrap justify-around">
          <Button label="Breathe again" icon="repeat" variant="link" isCompact onPress={onBreatheAgain} />
          <HelplineButton category={habit.category} />
        </View>
      </ScreenFooter>
    </>
  );
}
