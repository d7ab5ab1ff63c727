// A browser's TextDecoder is native.
export {};
