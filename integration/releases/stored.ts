/** A little over one segment. */
export const longManual = 'Check the pump.\n'.repeat(65_600);
