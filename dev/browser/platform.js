export const browserSecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserNetwork = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, listener, { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

export const consoleCrashReports = {
  recordError: (error) => console.error('Crash report:', error),
  setUserId: (userId) => console.info('Crash report user:', userId),
};
