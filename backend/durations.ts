export const minutes = (count: number) => count * 60_000;
export const days = (count: number) => minutes(count * 24 * 60);
