import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/time/units';
import { readTimestamp } from '@/services/read-timestamp';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import { SCENARIOS } from '../scenarios/scenarios';
import type { PreviewServices } from '../stand-ins/preview-services';

function ControlGroup({ title, controls }: { title: string; controls: Record<string, () => void> }): ReactElement {
  return (
    <View className="gap-2">
      <Text className="text-xs font-semibold uppercase tracking-widest text-slate-300">{title}</Text>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(controls).map(([label, onPress]) => (
          <Pressable
            key={label}
            role="button"
            onPress={onPress}
            className="rounded-lg bg-slate-600 px-3 py-2 active:opacity-60"
          >
            <Text className="text-sm text-white">{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function PreviewControls({
  services,
  onRelaunch,
}: {
  services: PreviewServices;
  onRelaunch: () => void;
}): ReactElement {
  const { clock, keyValueStore, appLifecycle } = services;
  const activity = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getActivity);

  const replaceData = async (scenarioName: string): Promise<void> => {
    await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
    await SCENARIOS[scenarioName]?.(keyValueStore, readTimestamp(clock), 1);
    onRelaunch();
  };

  return (
    <View className="w-64 gap-6">
      <Text className="text-lg font-semibold text-white">Preview controls</Text>
      <ControlGroup
        title="Data"
        controls={{
          'Load demo data': () => void replaceData('demo'),
          'Erase all data': () => void replaceData('empty'),
          'Fail the next write': keyValueStore.failNextWrite,
        }}
      />
      <ControlGroup
        title="Clock"
        controls={{
          '+1 hour': () => clock.advance(MS_PER_HOUR),
          '+1 day': () => clock.advance(MS_PER_DAY),
          '+30 days': () => clock.advance(30 * MS_PER_DAY),
          '+1 year': () => clock.advance(365 * MS_PER_DAY),
          'Real time': clock.restoreSystemTime,
        }}
      />
      <ControlGroup
        title="App"
        controls={{
          ...(activity === 'active'
            ? { 'Send to background': () => appLifecycle.setActivity('background') }
            : { 'Return to foreground': () => appLifecycle.setActivity('active') }),
          Relaunch: onRelaunch,
        }}
      />
    </View>
  );
}
