import type { Backend } from './backend';

/** Restarts the backend with its clock this far ahead. */
export async function restartLater(backend: Backend, milliseconds: number) {
  const shift = `const now = Date.now; Date.now = () => now() + ${milliseconds};`;
  const { NODE_OPTIONS: before = '' } = process.env;
  await backend.stop();
  process.env.NODE_OPTIONS = `${before} --import=data:text/javascript,${encodeURIComponent(shift)}`;
  await backend.start().finally(() => (process.env.NODE_OPTIONS = before));
}
