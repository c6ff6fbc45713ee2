import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsContentVisible } from '@/hooks/use-is-content-visible';
import { useHasOpenOverlay } from '@/hooks/use-overlays';
import { useServices } from '@/hooks/use-services';
import { selectHabit } from '@/store/habit-selectors';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectHasActiveTask, selectPendingUrl } from '@/store/selectors';
import { setPendingUrl } from '@/store/ui-slice';

import { parseDeepLink } from './deep-link';
import { useAppNavigation } from './use-app-navigation';

/** Opens a deep link once the app is unlocked and no overlay is open. It never closes unfinished work. */
export function DeepLinkHandler(): null {
  const { links } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pendingUrl = useAppSelector(selectPendingUrl);
  const isContentVisible = useIsContentVisible();
  const hasOpenOverlay = useHasOpenOverlay();

  const openUrl = useEffectEvent((url: string) => {
    const link = parseDeepLink(url);
    const isKnownHabit = link !== null && selectHabit(store.getState(), link.habitId) !== null;
    const routes = isKnownHabit ? [{ name: link.screen, params: { habitId: link.habitId } }] : [];

    if (selectHasActiveTask(store.getState())) {
      routes.forEach(({ name, params }) => navigation.dispatch(StackActions.push(name, params)));
    } else {
      navigation.dispatch(CommonActions.reset({ index: routes.length, routes: [{ name: 'Tabs' }, ...routes] }));
    }
    dispatch(setPendingUrl(null));
  });

  useEffect(() => links.subscribe((url) => dispatch(setPendingUrl(url))), [links, dispatch]);

  useEffect(() => {
    if (pendingUrl !== null && isContentVisible && !hasOpenOverlay) openUrl(pendingUrl);
  }, [pendingUrl, isContentVisible, hasOpenOverlay]);

  return null;
}
