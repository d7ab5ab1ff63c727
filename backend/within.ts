/** Null if the work is not done in time. It carries on regardless. */
export function within<Result>(
  milliseconds: number,
  work: Promise<Result>,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, milliseconds, null);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
