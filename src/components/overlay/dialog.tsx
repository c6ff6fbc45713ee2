import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/app-text';
import { Button, type ButtonVariant } from '@/components/base/button';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSingleCall } from '@/hooks/use-single-call';

import { Backdrop } from './backdrop';

interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

export interface DialogContent {
  title: string;
  message: string;
  /** Figures that the action changes, such as `Streak: 47d → 62d`. */
  details?: string[];
  actions?: DialogAction[];
  dismissLabel?: string;
}

export function Dialog({
  title,
  message,
  details = [],
  actions = [],
  dismissLabel,
  onClose,
}: DialogContent & { onClose: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const runOnce = useSingleCall();
  useAndroidBack(onClose);
  useAnnouncement(title);

  return (
    <View
      className="flex-1 items-center justify-center px-5"
      style={{ paddingTop: insets.top + SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
    >
      <Backdrop onPress={onClose} />
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="w-full max-w-[400px] shrink rounded-sheet border border-outline bg-card"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 p-5">
          <AppText role="heading" variant="statistic">
            {title}
          </AppText>
          <AppText color="foregroundMuted">{message}</AppText>
          {details.length > 0 && (
            <View className="gap-1.5 rounded-control bg-cardRaised p-3.5">
              {details.map((detail) => (
                <AppText key={detail} variant="dataStrong">
                  {detail}
                </AppText>
              ))}
            </View>
          )}
          <View className="mt-2 gap-2.5">
            {actions.map(({ label, variant, onPress }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() =>
                  runOnce(() => {
                    onClose();
                    onPress();
                  })
                }
              />
            ))}
            <Button
              label={dismissLabel ?? (actions.length > 0 ? 'Cancel' : 'OK')}
              variant="secondary"
              onPress={onClose}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
