import { useState } from 'react';
import { usePlace } from '../routes';

/** Which of a card's sheets is open. None shows while the page is covered. */
export function useOpenSheet<Name extends string>() {
  const [name, setName] = useState<Name | null>(null);
  return {
    name: usePlace().shown ? name : null,
    opener: (wanted: Name) => () => setName(wanted),
    close: () => setName(null),
  };
}
