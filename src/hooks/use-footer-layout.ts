import { createContext, use, useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `height` is null when the footer unmounts. */
export type ReportFooterHeight = (footerId: string, height: number | null) => void;

export const ReportFooterHeightContext = createContext<ReportFooterHeight | null>(null);

/** Returns the `onLayout` handler of a pinned footer. Toasts stay above the height that it reports. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const footerId = useId();
  const reportHeight = use(ReportFooterHeightContext);
  useEffect(() => () => reportHeight?.(footerId, null), [reportHeight, footerId]);
  return ({ nativeEvent }) => reportHeight?.(footerId, nativeEvent.layout.height);
}
