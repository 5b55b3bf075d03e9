import type { Connectivity } from '@/adapters/connectivity';

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    return () => controller.abort();
  },
};
