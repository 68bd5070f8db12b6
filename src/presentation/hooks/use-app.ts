import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppContext, AppState } from '@application/app-context';

export const AppProvider = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = use(AppProvider);
  if (app === null) {
    throw new Error('useApp was called outside AppProvider');
  }
  return app;
}

/** Re-renders when the selected value changes, so `selector` must not create objects. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useApp().store, selector);
}
