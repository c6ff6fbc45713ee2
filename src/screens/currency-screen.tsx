import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { TextBox } from '@/components/base/text-box';
import { CurrencyRow } from '@/components/settings/currency-row';
import { searchCurrencies } from '@/components/settings/currency-search';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useServices } from '@/hooks/use-services';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { updateSettings } from '@/store/data-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLocale, selectSettings } from '@/store/selectors';

export function CurrencyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const contentPadding = useContentPadding();
  const selectedCode = useAppSelector(selectSettings).currency;
  const deviceCode = useAppSelector(selectLocale).currencyCode;
  // Fixed on opening, so that the list does not reorder while the screen closes.
  const [pinnedCodes] = useState([selectedCode, deviceCode]);
  const [query, setQuery] = useState('');

  const chooseCurrency = (currency: string): void => {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    dispatch(updateSettings({ currency }));
    haptics.play('selection');
    navigation.goBack();
  };

  return (
    <Screen>
      <ScreenHeader title="Currency" />
      <View className="gap-2 px-4 pb-2 pt-1">
        <TextBox
          aria-label="Search currencies"
          placeholder="Name, code or country"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
          leading={<Icon name="search" size={18} color="foregroundMuted" />}
        />
        <AppText variant="caption" color="foregroundMuted" className="px-1">
          {"Only the symbol changes. Amounts aren't converted."}
        </AppText>
      </View>
      <FlashList
        // A new search starts at the top of its results.
        key={query}
        data={searchCurrencies(query, pinnedCodes)}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <CurrencyRow
            currency={item}
            isSelected={item.code === selectedCode}
            onPress={() => chooseCurrency(item.code)}
          />
        )}
        ListEmptyComponent={
          <Notice text="No currency matches. Try its three-letter code, such as EUR, or its country." />
        }
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
