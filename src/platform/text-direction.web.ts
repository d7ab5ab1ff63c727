import type * as Phone from './text-direction';

export const applyLanguage = ((tag, rightToLeft) => {
  document.documentElement.lang = tag;
  document.documentElement.dir = rightToLeft ? 'rtl' : 'ltr';
  return { needsRestart: false };
}) satisfies typeof Phone.applyLanguage;

export const restartApp = (async () => location.reload()) satisfies typeof Phone.restartApp;
