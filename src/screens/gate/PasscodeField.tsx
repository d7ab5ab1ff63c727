import type { ComponentProps } from 'react';
import { passcodeDemands } from '../../state/passcode';
import { browserOnly } from '../../ui/browser-only';
import { Field } from '../../ui/Field';

export function PasscodeField(props: ComponentProps<typeof Field>) {
  return (
    <Field
      secureTextEntry
      inputMode={passcodeDemands.digitsOnly ? 'numeric' : 'text'}
      // Browsers ignore "off" on a password, and would offer to save it beside what it protects.
      {...browserOnly({ autoComplete: 'one-time-code' })}
      {...props}
    />
  );
}
