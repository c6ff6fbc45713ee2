import { App } from '@/app';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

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
    <View className={isFramed ? 'flex-1 flex-row items-center justify-center gap-10 bg-[#2A2F3E] p-5' : 'flex-1'}>
      <View
        className={
          isFramed ? 'h-full max-h-[844px] w-[390px] overflow-hidden rounded-[28px] border border-black' : 'flex-1'
        }
      >
        <App key={launchIndex} services={services} />
      </View>
      {isFramed && <PreviewControls services={services} onRelaunch={() => setLaunchIndex(launchIndex + 1)} />}
    </View>
  );
}
