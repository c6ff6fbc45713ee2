import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import type { BiometricType } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsLockEnabled } from '@/store/lock-selectors';
import { setLockEnabled } from '@/store/lock-thunks';

import { SwitchRow } from './switch-row';
import { useBiometricSupport } from './use-biometric-support';

const BIOMETRIC_NAMES: Record<BiometricType, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  generic: 'fingerprint or face',
};

export function LockRow(): ReactElement {
  const dispatch = useAppDispatch();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const support = useBiometricSupport();
  const biometricName = BIOMETRIC_NAMES[support?.type ?? 'generic'];
  const isUnenrolled = support?.isEnrolled === false;

  return (
    <View>
      <SwitchRow
        icon="lock"
        title={support ? `Lock with ${biometricName}` : 'Lock'}
        isOn={isLockEnabled}
        isDisabled={!isLockEnabled && !support?.isEnrolled}
        onToggle={() => void dispatch(setLockEnabled(!isLockEnabled))}
      />
      {isUnenrolled && (
        <AppText variant="caption" color="foregroundMuted" className="-mt-1.5 pb-3 pl-8">
          {isLockEnabled
            ? "Your phone's passcode unlocks Daymark for now."
            : `To use the lock, set up ${biometricName} in your phone's settings.`}
        </AppText>
      )}
    </View>
  );
}
