import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLockState, selectShouldPrompt } from '@/store/lock-selectors';
import { unlockApp } from '@/store/lock-thunks';

const FAILURE_MESSAGE = "We couldn't confirm it's you. Try again, or use your phone's passcode.";

/** Prompts once for each lock, and offers a retry after that. */
export function UnlockControls(): ReactElement {
  const dispatch = useAppDispatch();
  const shouldPrompt = useAppSelector(selectShouldPrompt);
  const { isAuthenticating, rejection } = useAppSelector(selectLockState);
  const hasFailed = rejection === 'failed';
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : undefined);

  useEffect(() => {
    if (shouldPrompt) void dispatch(unlockApp());
  }, [shouldPrompt, dispatch]);

  return (
    <>
      {hasFailed && <Notice kind="caution" text={FAILURE_MESSAGE} />}
      <Button label="Unlock" icon="unlock" isBusy={isAuthenticating} onPress={() => void dispatch(unlockApp())} />
    </>
  );
}
