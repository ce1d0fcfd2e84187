// npm passes a stop signal to its shell, and Debian's shell dies without passing it on.
// The server would be left holding its port and data folder, so it stops when that shell is gone.
const shell = process.ppid;
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
}, 250).unref();

await import('../dist/server/earthworks-log.mjs');
