import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon, type IconName } from '@/components/base/icon';
import { ListGroup } from '@/components/base/list-group';

// Keep these in agreement with docs/privacy-policy.md.
const PRIVACY_POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'eye-off',
    title: 'No account, ads or tracking',
    text: 'Daymark never uses the internet. We collect nothing, and cannot see what you record.',
  },
  {
    icon: 'smartphone',
    title: 'Only on this phone',
    text: "Your phone's own backup doesn't include your history, and deleting the app deletes it. Export a backup before you change phones.",
  },
  {
    icon: 'share',
    title: 'You decide what leaves',
    text: "An exported file isn't encrypted: anyone who has it can read it. Keep it somewhere private.",
  },
  {
    icon: 'watch',
    title: 'Widgets and your watch',
    text: 'They show your counters and grades. With the lock on, they get no names or emoji.',
  },
];

export function PrivacyStatement(): ReactElement {
  return (
    <ListGroup>
      {PRIVACY_POINTS.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3 py-3.5">
          <View className="pt-0.5">
            <Icon name={icon} color="link" />
          </View>
          <View className="flex-1 gap-0.5">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="foregroundMuted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
