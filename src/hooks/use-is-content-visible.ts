import { createContext, use } from 'react';

export const ContentVisibilityContext = createContext(true);

/** False while the lock screen or the privacy cover hides the app's content. */
export function useIsContentVisible(): boolean {
  return use(ContentVisibilityContext);
}
