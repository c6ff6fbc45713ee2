import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Footer {
  id: string;
  height: number;
}

export const SetFootersContext = createContext<Dispatch<SetStateAction<Footer[]>> | null>(null);

function removeFooter(footers: Footer[], footerId: string): Footer[] {
  return footers.filter(({ id }) => id !== footerId);
}

/** Returns the `onLayout` handler of a pinned footer. Toasts stay above the height that it reports. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const id = useId();
  const setFooters = use(SetFootersContext);
  useEffect(() => () => setFooters?.((footers) => removeFooter(footers, id)), [setFooters, id]);
  return ({ nativeEvent: { layout } }) =>
    setFooters?.((footers) => [...removeFooter(footers, id), { id, height: layout.height }]);
}
