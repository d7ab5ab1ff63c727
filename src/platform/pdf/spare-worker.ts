/** A worker serves one file, so that its plaintext goes with it. The next one is started ahead. */
export function spareWorker<Started>(start: () => Promise<Started>) {
  let spare: Promise<Started> | undefined;

  function prepare() {
    const starting = (spare ??= start());
    starting.catch(() => spare === starting && (spare = undefined));
  }

  return {
    prepare,
    /** Its successor is started once `closed` aborts. */
    take(closed: AbortSignal): Promise<Started> {
      const taken = spare ?? start();
      spare = undefined;
      closed.addEventListener('abort', prepare);
      return taken;
    },
  };
}
