import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentVisibilityContext } from '@/hooks/use-is-content-visible';
import { ServicesContext, useServices } from '@/hooks/use-services';
import { LockScreen } from '@/screens/lock-screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsContentHidden } from '@/store/lock-selectors';

import { trackSystemUi } from './track-system-ui';

/** Hides `children` behind the lock screen. They stay mounted, so that drafts survive. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [trackedServices] = useState(() => trackSystemUi(services, dispatch));
  const isHidden = useAppSelector(selectIsContentHidden);

  return (
    <>
      <View aria-hidden={isHidden} collapsable={false} style={isHidden ? styles.hidden : styles.visible}>
        <ServicesContext value={trackedServices}>
          <ContentVisibilityContext value={!isHidden}>{children}</ContentVisibilityContext>
        </ServicesContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

// `display: 'none'` would remove the native views on iOS, and with them the scroll positions and the navigation stack.
const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
