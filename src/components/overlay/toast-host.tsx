import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useIsContentVisible } from '@/hooks/use-is-content-visible';
import { useHasOpenOverlay } from '@/hooks/use-overlays';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToast } from '@/store/selectors';
import { dismissToast, type ToastContent } from '@/store/ui-slice';

import { ToastCard } from './toast-card';

const DURATION_MS: Record<ToastContent['kind'], number> = { undo: 8000, error: 8000, success: 4000 };

/** Clears the tab bar and a pinned footer button. */
const BOTTOM_OFFSET = 76;
const TOP_OFFSET = 8;

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) => (isVisible ? <ToastCard {...props} /> : null),
};

/** Shows the store's toast. It waits while the content is hidden, and moves to the top while a sheet is open. */
export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isContentVisible = useIsContentVisible();
  const toast = useAppSelector((state) => (isContentVisible ? selectToast(state) : null));
  const position = useHasOpenOverlay() ? 'top' : 'bottom';

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(dismissToast()), DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return;
    }
    Toast.show({
      type: 'card',
      props: toast,
      position,
      autoHide: false,
      topOffset: insets.top + TOP_OFFSET,
      bottomOffset: insets.bottom + BOTTOM_OFFSET,
    });
  }, [toast, position, insets.top, insets.bottom]);

  return <Toast config={TOAST_CONFIG} />;
}
