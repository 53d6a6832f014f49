import { createContext } from 'react';

/** False inside a `Veil` that keeps its children from screen readers. */
export const ReachableContext = createContext(true);
