export const streamingFetch = ((input, init) => fetch(input, init)) satisfies typeof fetch;
