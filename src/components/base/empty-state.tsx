import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BRAND_ACCENT } from '@/constants/theme';

import { AppText } from './app-text';
import { Dial } from './dial';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show, and says what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-2 py-6">
      <Dial size={148} progress={1} color={BRAND_ACCENT}>
        <Icon name={icon} size={40} color="highlight" />
      </Dial>
      <AppText role="heading" variant="subtitle" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="text-center">
        {message}
      </AppText>
      {children && <View className="mt-3 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
