import { App } from '@/app';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { loadPreviewServices } from './load-preview-services';
import { PreviewControls } from './preview-controls';
import type { PreviewServices } from '../stand-ins/preview-services';

const MIN_FRAMED_WINDOW_WIDTH = 760;

export function PreviewApp(): ReactElement | null {
  const [services, setServices] = useState<PreviewServices | null>(null);
  const [launchIndex, setLaunchIndex] = useState(0);
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;

  useEffect(() => {
    void loadPreviewServices().then(setServices);
  }, []);

  if (!services) return null;
  return (
    <View style={isFramed ? styles.page : styles.fill}>
      <View style={isFramed ? styles.frame : styles.fill}>
        <App key={launchIndex} services={services} />
      </View>
      {isFramed && <PreviewControls services={services} onRelaunch={() => setLaunchIndex(launchIndex + 1)} />}
    </View>
  );
}

// Tailwind scans only src/, so that no preview class reaches the release.
const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 20,
    backgroundColor: '#2A2F3E',
  },
  frame: { width: 390, height: '100%', maxHeight: 844, overflow: 'hidden', borderRadius: 28 },
});
