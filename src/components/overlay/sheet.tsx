import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/app-text';
import { IconButton } from '@/components/base/icon-button';
import { IsInsideSheetContext } from '@/components/base/text-box';
import { CONTENT_GAP, SCREEN_MARGIN } from '@/constants/theme';
import { useActiveTask } from '@/hooks/use-active-task';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDiscardDialog } from '@/hooks/use-dialog';

import { Backdrop } from './backdrop';
import { useRevealFocusedInput } from './use-reveal-focused-input';
import { useVisibleToast } from './use-visible-toast';

const SPRING_CONFIG = { damping: 34, stiffness: 340, mass: 1, overshootClamping: true };

/** A toast moves to the top of the screen while a sheet is open, and must not cover its title. */
const TOAST_CLEARANCE = 88;

// The library's own background and handle add two unlabelled "adjustable" elements for screen readers.
function SheetBackground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet border-t border-outline bg-card" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-inactiveTrack" />
    </View>
  );
}

interface SheetProps {
  title: string;
  description?: string;
  /** While true, closing asks first and the sheet cannot be dragged away. */
  isDirty?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, sized to its content. Open it with `useOpenOverlay`. */
export function Sheet({ title, description, isDirty = false, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardDialog();
  const requestClose = (): void => (isDirty ? confirmDiscard(onClose) : onClose());
  const { scrollViewRef, contentRef } = useRevealFocusedInput();
  const hasToast = useVisibleToast() !== null;
  useActiveTask();
  useAndroidBack(requestClose);
  useAnnouncement(title);

  return (
    <View role="dialog" aria-label={title} onAccessibilityEscape={requestClose} className="flex-1">
      <Backdrop onPress={requestClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SPRING_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        topInset={insets.top + (hasToast ? TOAST_CLEARANCE : CONTENT_GAP)}
        enablePanDownToClose={!isDirty}
        keyboardBlurBehavior="restore"
        onClose={onClose}
      >
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            collapsable={false}
            className="gap-4 px-5"
            style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
          >
            <View>
              <View className="-mr-2.5 flex-row items-center gap-2">
                <AppText role="heading" variant="statistic" className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="x" label="Close" variant="plain" onPress={requestClose} />
              </View>
              {description !== undefined && (
                <AppText variant="caption" color="foregroundMuted">
                  {description}
                </AppText>
              )}
            </View>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
