import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Icon } from '@/components/base/icon';
import { useAnnouncement } from '@/hooks/use-announcement';
import { undoLatestAction } from '@/store/data-slice';
import { useAppDispatch } from '@/store/hooks';
import { showToast, type ToastContent } from '@/store/ui-slice';

export function ToastCard({ title, message, kind }: ToastContent): ReactElement {
  const dispatch = useAppDispatch();
  useAnnouncement([title, message, kind === 'undo' && 'Undo is available'].filter(Boolean).join('. '));

  const handleUndo = (): void => {
    dispatch(undoLatestAction());
    dispatch(showToast({ kind: 'success', title: 'Undone' }));
  };

  return (
    <View className="w-full px-4">
      <View
        className="min-h-[60px] flex-row items-center gap-3 rounded-card border border-inactiveTrack bg-cardRaised py-2 pl-4 pr-2"
        style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)' }}
      >
        {kind === 'error' ? <Icon name="alert-circle" color="relapse" /> : <Icon name="check-circle" color="link" />}
        <View className="flex-1">
          <AppText variant="captionStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="foregroundMuted">
              {message}
            </AppText>
          )}
        </View>
        {kind === 'undo' && <Button label="Undo" variant="outlined" isCompact onPress={handleUndo} />}
      </View>
    </View>
  );
}
