export function subscribeToConnectivity(listener) {
  const reportConnectivity = () => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', reportConnectivity, { signal: controller.signal });
  window.addEventListener('offline', reportConnectivity, { signal: controller.signal });
  reportConnectivity();
  return () => controller.abort();
}
