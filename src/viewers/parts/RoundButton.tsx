import type { ComponentProps } from 'react';
import { IconButton } from '../../ui/IconButton';

export function RoundButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton shape="round" size={22} {...props} />;
}
