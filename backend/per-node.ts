import type { Context } from './context';

/** Gives each backend in this process a value of its own. */
export function perNode<Value>(make: () => Value): (context: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return (context) => {
    if (!values.has(context)) values.set(context, make());
    return values.get(context)!;
  };
}
