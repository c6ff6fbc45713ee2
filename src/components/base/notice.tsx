import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';

const KINDS = {
  info: { icon: 'info', iconColor: 'link', textColor: 'foregroundMuted', className: 'border-outline bg-cardRaised' },
  caution: {
    icon: 'alert-triangle',
    iconColor: 'overLimit',
    textColor: 'foreground',
    className: 'border-overLimit/50 bg-[#FFB04A]/15',
  },
} as const;

interface NoticeProps {
  text: string;
  kind?: keyof typeof KINDS;
  /** Limits text scaling, so that a notice outside the scrolling content cannot fill the screen. */
  isPinned?: boolean;
}

export function Notice({ text, kind = 'info', isPinned = false }: NoticeProps): ReactElement {
  const { icon, iconColor, textColor, className } = KINDS[kind];
  return (
    <View className={`flex-row items-center gap-3 rounded-control border px-3.5 py-3 ${className}`}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="caption" color={textColor} className="flex-1" {...(isPinned && { maxFontSizeMultiplier: 1.2 })}>
        {text}
      </AppText>
    </View>
  );
}
