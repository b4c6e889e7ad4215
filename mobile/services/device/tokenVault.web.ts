const KEY = 'token';

export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  keep: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  forget: async (): Promise<void> => localStorage.removeItem(KEY),
};
