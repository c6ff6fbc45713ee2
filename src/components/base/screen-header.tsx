import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { isLongName } from '@/formatting/habit-text';

import { AppText } from './app-text';
import { Emoji } from './emoji';
import { IconButton } from './icon-button';

interface ScreenHeaderProps {
  title?: string;
  emoji?: string;
  /** Shows Close instead of Back, for a screen that is a task. */
  hasCloseButton?: boolean;
  /** An IconButton at the end of the row. */
  action?: ReactNode;
}

export function ScreenHeader({ title, emoji, hasCloseButton = false, action }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton
        icon={hasCloseButton ? 'x' : 'chevron-left'}
        label={hasCloseButton ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 flex-row items-center justify-center gap-2">
        {emoji !== undefined && <Emoji emoji={emoji} size={18} />}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={isLongName(title) ? 'dataStrong' : 'heading'}
            maxFontSizeMultiplier={1.3}
            className="shrink text-center"
          >
            {title}
          </AppText>
        )}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}

/** The large title of a tab, with optional content before and after it. */
export function TabHeader({
  title,
  leading,
  action,
}: {
  title: string;
  leading?: ReactNode;
  action?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2.5 px-4 py-2">
      {leading}
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2} className="flex-1">
        {title}
      </AppText>
      {action}
    </View>
  );
}
