import type { preferences as onPhone } from './preferences';

export const preferences: typeof onPhone = {
  read: (name) => localStorage.getItem(`preference.${name}`),
  write: (name, value) => localStorage.setItem(`preference.${name}`, value),
};
