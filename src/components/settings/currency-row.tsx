import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';

import type { Currency } from './currency-search';

interface CurrencyRowProps {
  currency: Currency;
  isSelected: boolean;
  onPress: () => void;
}

export function CurrencyRow({
  currency: { code, name, countries },
  isSelected,
  onPress,
}: CurrencyRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`mb-2 min-h-[60px] flex-row items-center gap-3 rounded-control border bg-card px-3 py-2 ${isSelected ? 'border-link' : 'border-outline'}`}
    >
      <View className={`rounded-[10px] px-2.5 py-2 ${isSelected ? 'bg-primary' : 'bg-cardRaised'}`}>
        <AppText variant="dataStrong" color={isSelected ? 'onPrimary' : 'link'}>
          {code}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText>{name}</AppText>
        {countries.length === 1 && (
          <AppText variant="caption" color="foregroundMuted">
            {countries[0]}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check" color="link" />}
    </Touchable>
  );
}
