import { useEffect, useImperativeHandle, useRef, useState, type CSSProperties } from 'react';
import { showPages } from './browser-pages';
import type { PdfControls, PdfSurfaceProps } from './types';

const idle: PdfControls = { goTo() {}, find() {}, findNext() {} };

const scroller: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowX: 'auto',
  // A bar that came and went would change the width that pages are fitted to.
  overflowY: 'scroll',
  outline: 'none',
  touchAction: 'pan-x pan-y',
};

const overlay: CSSProperties = { position: 'absolute', top: 0, pointerEvents: 'none' };

export function PdfSurface({ ref, ...props }: PdfSurfaceProps) {
  const container = useRef<HTMLDivElement>(null);
  const firstLook = useRef<HTMLCanvasElement>(null);
  const [opening] = useState(props);
  const [controls, setControls] = useState(idle);
  useImperativeHandle(ref, () => controls, [controls]);

  useEffect(() => {
    const shown = new AbortController();
    showPages(container.current!, firstLook.current!, opening, shown.signal).then(
      setControls,
      (error: unknown) => shown.signal.aborted || opening.events.onError(error),
    );
    return () => shown.abort();
  }, [opening]);

  return (
    <>
      <div
        ref={container}
        role="document"
        aria-label={props.label}
        tabIndex={0}
        dir="ltr"
        style={scroller}
      >
        <div className="pdfViewer" />
      </div>
      <canvas ref={firstLook} data-testid="first-look" hidden aria-hidden style={overlay} />
    </>
  );
}
