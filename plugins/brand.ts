/** The colours that the system shows before the app has drawn anything. */
export const brand = { accent: '#84cc16', ink: '#0f172a', page: '#f4f4f5', darkPage: '#08080d' };
