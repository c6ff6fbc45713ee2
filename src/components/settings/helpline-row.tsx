import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import type { Helpline } from '@/constants/helplines';
import { useCallHelpline } from '@/hooks/use-call-helpline';

export function HelplineRow({ helpline, isLocal }: { helpline: Helpline; isLocal: boolean }): ReactElement {
  const callHelpline = useCallHelpline();
  const { name, purpose, phoneNumber, isFree } = helpline;
  const cost = isFree ? 'Free' : 'Standard rate';
  return (
    <Touchable
      aria-label={`Call ${name}, ${phoneNumber}, ${cost}, ${purpose}`}
      onPress={() => callHelpline(helpline)}
      className="flex-row items-center gap-3 py-3.5"
    >
      <View className="flex-1 gap-0.5">
        <AppText variant="label" color="foregroundMuted">{`${cost} · ${purpose}`}</AppText>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="dataStrong" color="link">
          {phoneNumber}
        </AppText>
      </View>
      <View
        className={`h-11 w-11 items-center justify-center rounded-control ${isLocal ? 'bg-primary' : 'bg-cardRaised'}`}
      >
        <Icon name="phone" color={isLocal ? 'onPrimary' : 'link'} />
      </View>
    </Touchable>
  );
}
