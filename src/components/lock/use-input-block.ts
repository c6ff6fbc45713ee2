import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** While mounted, keeps the keyboard and Android Back away from the hidden content. Back leaves the app instead. */
export function useInputBlock(): void {
  useEffect(() => {
    Keyboard.dismiss();
    // The handler that was registered last runs first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
