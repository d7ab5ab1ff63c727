// The console shows one sheet or dialog at a time, and its lists load again after each.
import {
  createContext,
  Fragment,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { usePlace } from '../routes';

interface Layers {
  /** Puts this in place of whatever is open. */
  show(layer: ReactElement): void;
  close(): void;
  /** Says that something has changed, and leaves open what is open. */
  changed(): void;
  revision: number;
}

const LayersContext = createContext<Layers>({ show() {}, close() {}, changed() {}, revision: 0 });

export const useLayers = () => useContext(LayersContext);

export function LayerHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<{ layer?: ReactElement; key: number }>({ key: 0 });
  const [revision, setRevision] = useState(0);
  const layers = useMemo(() => {
    const changed = () => setRevision((count) => count + 1);
    const show = (layer?: ReactElement) => setOpen(({ key }) => ({ layer, key: key + 1 }));
    function close() {
      show();
      changed();
    }
    return { show, close, changed, revision };
  }, [revision]);
  return (
    <LayersContext value={layers}>
      {children}
      {usePlace().shown && <Fragment key={open.key}>{open.layer}</Fragment>}
    </LayersContext>
  );
}
