import { useMemo, useState } from 'react';
import { hasCode, SatchelError } from '../../../contract/errors';
import type { Findings, OutlineEntry, PdfEvents } from '../../platform/pdf/types';
import { showFailure } from '../../ui/toasts';
import type { ViewerFrame } from '../types';

interface PdfState {
  /** 0 until the document has loaded. */
  pages: number;
  page: number;
  outline: OutlineEntry[];
  findings: Findings | null;
  /** The address of a link that the user pressed and has yet to confirm. */
  link: string | null;
  password: string | undefined;
  locked: boolean;
}

const leavesSafely = /^(https?|mailto|tel):/i;

/** What the surface has reported so far, and the events by which it does. */
export function usePdf(frame: ViewerFrame) {
  const [state, setState] = useState<PdfState>({
    pages: 0,
    page: frame.savedPosition ?? 1,
    outline: [],
    findings: null,
    link: null,
    password: undefined,
    locked: false,
  });
  const actions = useMemo(() => {
    const change = (changed: Partial<PdfState>) => setState((last) => ({ ...last, ...changed }));
    const events: PdfEvents = {
      onLoad: (pages) =>
        pages > 0 ? change({ pages }) : frame.fail(new SatchelError('file_damaged')),
      onOutline: (outline) => change({ outline }),
      onFindings: (findings) => change({ findings }),
      onFindError: showFailure,
      onLink: (link) => leavesSafely.test(link) && change({ link }),
      onPage(page) {
        change({ page });
        frame.savePosition(page > 1 ? page : null);
      },
      onError(error) {
        if (hasCode(error, 'file_password_protected')) change({ locked: true });
        else frame.fail(error);
      },
    };
    return { change, events };
  }, [frame]);
  return { ...state, ...actions };
}
