import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  /** A short live summary, shown before the chevron. */
  value?: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Shows a spinner instead of the chevron. */
  isBusy?: boolean;
}

export function ListRow({ icon, title, description, value, onPress, isDisabled, isBusy }: ListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[54px] flex-row items-center gap-3 py-2.5"
    >
      <Icon name={icon} color="link" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText className="shrink">{title}</AppText>
          {value !== undefined && (
            <AppText variant="data" color="foregroundMuted" className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="foregroundMuted">
            {description}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.link} />
      ) : (
        <Icon name="chevron-right" size={18} color="foregroundMuted" />
      )}
    </Touchable>
  );
}
