// React Native's AbortSignal predates `reason` and `throwIfAborted`. Hermes and Expo supply the
// other standard globals that shared code uses.
if (!('throwIfAborted' in AbortSignal.prototype)) {
  const { abort } = AbortController.prototype;
  AbortController.prototype.abort = function (
    reason: unknown = new DOMException('The operation was aborted.', 'AbortError'),
  ) {
    if (this.signal.aborted) return;
    Object.defineProperty(this.signal, 'reason', { value: reason, configurable: true });
    abort.call(this);
  };
  Object.defineProperty(AbortSignal.prototype, 'throwIfAborted', {
    value(this: AbortSignal) {
      if (this.aborted) throw this.reason;
    },
  });
}
