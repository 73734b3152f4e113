type Stop = () => unknown;

/**
 * Runs a command that starts servers. However it ends (Ctrl-C, a failure, or `exit`), whatever it
 * registered with `onExit` is stopped first, and a failure is told in one line.
 */
export function runServers(
  main: (onExit: (stop: Stop) => void, exit: (code: number) => void) => Promise<void>,
): void {
  const stops: Stop[] = [];
  let exiting = false;
  const exit = (code: number): void => {
    if (exiting) return;
    exiting = true;
    void Promise.allSettled(stops.map((stop) => stop())).then(() => process.exit(code));
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit(0));
  main((stop) => stops.push(stop), exit).catch((error: Error) => {
    console.error(error.message);
    exit(1);
  });
}
