import { createContext, use, type ReactElement } from 'react';

export type RenderOverlay = (close: () => void) => ReactElement;

interface OverlayOptions {
  /** Only for an overlay that reads live data. Any other would save what it captured before the Undo. */
  shouldAllowUndo?: boolean;
}

/** Opens a sheet or dialog. Opening a `name` that is already open does nothing, so a double tap opens one overlay. */
export type OpenOverlay = (name: string, render: RenderOverlay, options?: OverlayOptions) => void;

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);
export const IsUndoSuspendedContext = createContext(false);
export const HasOpenOverlayContext = createContext(false);

export function useOpenOverlay(): OpenOverlay {
  const openOverlay = use(OpenOverlayContext);
  if (!openOverlay) throw new Error('useOpenOverlay was called outside OverlayProvider');
  return openOverlay;
}

export function useHasOpenOverlay(): boolean {
  return use(HasOpenOverlayContext);
}
