// The globals that a phone has, and no others: the same polyfills that React Native and Expo use,
// and stand-ins for what Hermes has gained since this VM was published.
/* eslint-disable no-extend-native */
import { fromByteArray, toByteArray } from 'base64-js';

const codes = (text: string) => Uint8Array.from(text.split(''), (letter) => letter.charCodeAt(0));

Object.assign(globalThis, {
  TextEncoder: class {
    encode = (text = '') => codes(unescape(encodeURIComponent(text)));
  },
  console: { assert() {} },
  btoa: (text: string) => fromByteArray(codes(text)),
  atob: (text: string) => String.fromCharCode(...toByteArray(text)),
  queueMicrotask: (task: () => void) => void Promise.resolve().then(task),
});
Object.defineProperty(Array.prototype, 'at', {
  value(this: unknown[], index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});
Promise.allSettled = ((tasks: unknown[]) =>
  Promise.all(
    Array.from(tasks, (task) =>
      Promise.resolve(task).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  )) as typeof Promise.allSettled;

Object.assign(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });
Object.assign(globalThis, require('expo/src/winter/TextDecoder'));
Object.assign(globalThis, require('expo/src/winter/DOMException'));
const { URL, URLSearchParams } = require('whatwg-url-minimum');
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
Object.assign(globalThis, { URL, URLSearchParams, AbortController, AbortSignal });
require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
require('../../src/platform/globals');
