import type { TokenStore } from '@marram/mobile/lib/services';

const KEY = 'marram.session';

export const browserTokenStore: TokenStore = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write: (value) => Promise.resolve(localStorage.setItem(KEY, value)),
  clear: () => Promise.resolve(localStorage.removeItem(KEY)),
};
