import type { secrets as onPhone } from './secrets';

const slot = (name: string): string => `preview.secret.${name}`;

export const secrets: typeof onPhone = {
  read: async (name) => localStorage.getItem(slot(name)),
  write: async (name, value) => localStorage.setItem(slot(name), value),
  remove: async (name) => localStorage.removeItem(slot(name)),
};
