import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { BiometricType } from '@/services/services';

interface BiometricSupport {
  type: BiometricType;
  isEnrolled: boolean;
}

/** Null until known. It is read again on each return to the app, since enrolment happens in the phone's settings. */
export function useBiometricSupport(): BiometricSupport | null {
  const { authenticator, appLifecycle } = useServices();
  const [support, setSupport] = useState<BiometricSupport | null>(null);

  useEffect(() => {
    const readSupport = (): void => {
      Promise.all([authenticator.getBiometricType(), authenticator.getSecurityLevel()]).then(
        ([type, level]) => setSupport({ type, isEnrolled: level === 'biometric' }),
        () => setSupport({ type: 'generic', isEnrolled: false }),
      );
    };
    readSupport();
    return appLifecycle.subscribe((activity) => {
      if (activity === 'active') readSupport();
    });
  }, [authenticator, appLifecycle]);

  return support;
}
