import type { View } from 'react-native';
import type { ChosenFile, Unsubscribe } from '../container/ports';

interface DropListeners {
  onHover(over: boolean): void;
  onDrop(files: ChosenFile[]): void;
}

/** Phones choose files with the picker alone. */
export function watchDrops(_view: View, _listeners: DropListeners): Unsubscribe {
  return () => {};
}
