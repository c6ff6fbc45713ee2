import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { useHasOpenOverlay } from '@/hooks/use-overlays';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasToastAppeared, selectToast } from '@/store/selectors';
import { dismissToast, markToastAppeared, type ToastContent } from '@/store/ui-slice';

import { ToastCard } from './toast-card';
import { useVisibleToast } from './use-visible-toast';

const DURATION_MS: Record<ToastContent['kind'], number> = { undo: 8000, error: 8000, success: 4000 };
const MARGIN = 8;

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) => (isVisible ? <ToastCard {...props} /> : null),
};

/**
 * Shows the store's toast above the tab bar or a footer, or at the top while an overlay is open. A toast waits while
 * it is withheld, but once it has appeared its timer keeps running.
 */
export function ToastHost({ footerHeight }: { footerHeight: number }): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(selectToast);
  const hasAppeared = useAppSelector(selectHasToastAppeared);
  const visibleToast = useVisibleToast();
  const position = useHasOpenOverlay() ? 'top' : 'bottom';
  const topOffset = insets.top + MARGIN;
  const bottomOffset = Math.max(insets.bottom + TAB_BAR_HEIGHT, footerHeight) + MARGIN;

  useEffect(() => {
    if (!toast || !hasAppeared) return;
    const timer = setTimeout(() => dispatch(dismissToast()), DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, hasAppeared, dispatch]);

  useEffect(() => {
    if (!visibleToast) {
      Toast.hide();
      return;
    }
    Toast.show({ type: 'card', props: visibleToast, position, autoHide: false, topOffset, bottomOffset });
    dispatch(markToastAppeared());
  }, [visibleToast, position, topOffset, bottomOffset, dispatch]);

  return <Toast config={TOAST_CONFIG} />;
}
