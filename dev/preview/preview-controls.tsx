import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/time/units';
import { readTimestamp } from '@/services/read-timestamp';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Text, TouchableOpacity, View } from 'react-native';

import { SCENARIOS } from '../scenarios/scenarios';
import type { PreviewServices } from '../stand-ins/preview-services';

function ControlGroup({ title, controls }: { title: string; controls: Record<string, () => void> }): ReactElement {
  return (
    <View style={styles.group}>
      <Text style={styles.groupTitle}>{title}</Text>
      <View style={styles.row}>
        {Object.entries(controls).map(([label, onPress]) => (
          <TouchableOpacity key={label} role="button" onPress={onPress} style={styles.button}>
            <Text style={styles.buttonLabel}>{label}</Text>
          </TouchableOpacity>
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
    <View style={styles.panel}>
      <Text style={styles.title}>Preview controls</Text>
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

const styles = StyleSheet.create({
  panel: { width: 256, gap: 24 },
  title: { fontSize: 18, fontWeight: '600', color: 'white' },
  group: { gap: 8 },
  groupTitle: { fontSize: 12, fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase', color: '#CBD5E1' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 8, backgroundColor: '#475569' },
  buttonLabel: { fontSize: 14, color: 'white' },
});
