import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon, type IconName } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import type { ColorToken } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import type { Habit, Reset, Urge, UseLog } from '@/domain/schemas';

import { useRecordSheets } from './use-record-sheets';

interface RecordRowProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  details: (string | null)[];
  onPress: () => void;
}

function RecordRow({ icon, color, title, details, onPress }: RecordRowProps): ReactElement {
  const detailText = details.filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={`Edit ${title}. ${detailText}`}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 py-2"
    >
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1">
        <AppText>{title}</AppText>
        {detailText !== '' && (
          <AppText variant="caption" color="foregroundMuted" numberOfLines={2}>
            {detailText}
          </AppText>
        )}
      </View>
      <Icon name="edit-2" size={16} color="link" />
    </Touchable>
  );
}

function quoteNote(note: string | null): string | null {
  return note && `“${note}”`;
}

interface RowProps<Item> {
  habit: Habit;
  record: Item;
  /** The record's time, with or without its date. */
  timeText: string;
}

export function ResetRow({ habit, record, timeText }: RowProps<Reset>): ReactElement {
  const { openResetSheet } = useRecordSheets();
  return (
    <RecordRow
      icon="rotate-ccw"
      color="relapse"
      title={`Reset · ${timeText}`}
      details={[...record.triggers, quoteNote(record.note)]}
      onPress={() => openResetSheet({ habit, reset: record })}
    />
  );
}

export function UrgeRow({ habit, record, timeText }: RowProps<Urge>): ReactElement {
  const { openUrgeSheet } = useRecordSheets();
  return (
    <RecordRow
      icon="activity"
      color="link"
      title={`Urge · ${timeText}`}
      details={[
        record.passed ? 'Passed' : "Didn't pass",
        `Intensity ${record.intensity} of ${LIMITS.intensity}`,
        record.viaSos ? 'SOS' : null,
        quoteNote(record.note),
      ]}
      onPress={() => openUrgeSheet({ habit, urge: record })}
    />
  );
}

export function AmountRow({ habit, record, timeText }: RowProps<UseLog>): ReactElement {
  const { openAmountSheet } = useRecordSheets();
  return (
    <RecordRow
      icon="plus-circle"
      color="overLimit"
      title={`Use · ${timeText}`}
      details={[`${habit.unitLabel} ×${record.amount}`]}
      onPress={() => openAmountSheet({ habit, useLog: record })}
    />
  );
}
