import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { Button } from '@/components/base/button';
import { Chip } from '@/components/base/chip';
import { Sheet } from '@/components/overlay/sheet';
import { SCREEN_MARGIN } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { addMonthsToDate, type LocalDate } from '@/domain/time/local-date';
import { MONTHS_PER_YEAR } from '@/domain/time/units';
import { useFormatter } from '@/hooks/use-formatter';

const YEAR_CHIP_WIDTH = 72;

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

interface MonthPickerSheetProps {
  monthStart: LocalDate;
  today: LocalDate;
  onPick: (monthStart: LocalDate) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ monthStart, today, onPick, onClose }: MonthPickerSheetProps): ReactElement {
  const { formatDatePart } = useFormatter();
  const [selectedYear, setSelectedYear] = useState(getYear(monthStart));
  const years = Array.from(
    { length: getYear(today) - getYear(LIMITS.earliestDate) + 1 },
    (_, index) => getYear(today) - index,
  );
  const chipWidth = YEAR_CHIP_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonthsToDate(`${selectedYear}-01-01`, index));

  return (
    <Sheet title={`Months of ${selectedYear}`} onClose={onClose}>
      <View role="radiogroup" aria-label="Year" className="-mx-5">
        <FlatList
          horizontal
          data={years}
          extraData={selectedYear}
          keyExtractor={String}
          windowSize={3}
          // One later year stays in view, which shows that the row scrolls both ways.
          initialScrollIndex={Math.max(0, years.indexOf(getYear(monthStart)) - 1)}
          getItemLayout={(_, index) => ({ index, length: chipWidth, offset: index * chipWidth })}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN + 4 }}
          renderItem={({ item: year }) => (
            <View className="items-start" style={{ width: chipWidth }}>
              <Chip
                role="radio"
                label={String(year)}
                isSelected={year === selectedYear}
                onPress={() => setSelectedYear(year)}
              />
            </View>
          )}
        />
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {months.map((month) => (
          <View key={month} className="w-1/3 p-1">
            <Button
              label={formatDatePart(month, 'shortMonth')}
              accessibilityLabel={formatDatePart(month, 'monthAndYear')}
              variant={month === monthStart ? 'outlined' : 'secondary'}
              isDisabled={month > today}
              onPress={() => {
                onPick(month);
                onClose();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
