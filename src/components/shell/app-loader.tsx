import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { FONT_ASSETS } from '@/constants/font-assets';
import { useServices } from '@/hooks/use-services';
import { LoadErrorScreen } from '@/screens/load-error-screen';
import { createAppDataRepository } from '@/storage/app-data-repository';
import type { AppStore } from '@/store/create-app-store';
import { loadAppStore } from '@/store/load-app-store';

import { AppShell } from './app-shell';

type LoadState = { status: 'loading' } | { status: 'loaded'; store: AppStore } | { status: 'failed'; error: unknown };

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function AppLoader(): ReactElement | null {
  const services = useServices();
  const [repository] = useState(() => createAppDataRepository(services.keyValueStore));
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const isReady = loadState.status !== 'loading' && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    loadAppStore(services, repository).then(
      (store) => setLoadState({ status: 'loaded', store }),
      (error: unknown) => setLoadState({ status: 'failed', error }),
    );
  }, [services, repository, attemptIndex]);

  useEffect(() => {
    // A failed deletion is repeated at the next launch.
    services.fileExporter.deleteExportedFiles().catch(() => undefined);
  }, [services]);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  if (loadState.status === 'failed') {
    return (
      <LoadErrorScreen
        error={loadState.error}
        repository={repository}
        onRetry={() => setAttemptIndex(attemptIndex + 1)}
      />
    );
  }
  return (
    <Provider store={loadState.store}>
      <AppShell />
    </Provider>
  );
}
