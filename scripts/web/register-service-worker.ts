// Runs in the browser. Service workers exist only on HTTPS and localhost.
if ('serviceWorker' in navigator) {
  // Registering again retries a first install that lost its signal; updating looks for a new build.
  const refresh = (): void => {
    navigator.serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      // With no signal the stored build goes on serving, and the next occasion tries again.
      .catch(() => undefined);
  };
  addEventListener('load', refresh);
  addEventListener('online', refresh);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) refresh();
  });
}
