import { useState } from 'react';

export interface SheetState<Content> {
  /** Remains set after `closeSheet`, for the closing animation. */
  content: Content | null;
  /** Changes with each `openSheet`. As a React key, it gives each opening a fresh form. */
  key: number;
  isVisible: boolean;
  openSheet: (content: Content) => void;
  closeSheet: () => void;
}

export function useSheetState<Content>(): SheetState<Content> {
  const [state, setState] = useState<Pick<SheetState<Content>, 'content' | 'key' | 'isVisible'>>({
    content: null,
    key: 0,
    isVisible: false,
  });
  return {
    ...state,
    openSheet: (content) => setState(({ key }) => ({ content, key: key + 1, isVisible: true })),
    closeSheet: () => setState((previous) => ({ ...previous, isVisible: false })),
  };
}
