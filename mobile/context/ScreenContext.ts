import { createContext } from 'react';

/** The stack screen that a component is on. Outside the stack there is none, and nothing can be on top. */
export const ScreenContext = createContext<{ key: string | null; focused: boolean }>({
  key: null,
  focused: true,
});
