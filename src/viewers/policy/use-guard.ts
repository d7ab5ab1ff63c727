import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { screenGuard } from '../../platform/screen-guard';
import { showToast } from '../../ui/toasts';
import type { ViewerProps } from '../types';
import type { Exits } from './use-exits';

/** Holds the system's own ways of copying, printing, saving and capturing to the policy. */
export function useGuard(
  view: RefObject<View | null>,
  allowed: ViewerProps['allowed'],
  exits: Exits,
  { fieldsHoldDocument = false } = {},
): void {
  const { t } = useTranslation();
  const { copy, openIn, screenshot } = allowed;
  const printNotice = allowed.print ? t('viewer.printFromMenu') : t('viewer.forbidden.print');

  const take = useEffectEvent((action: 'print' | 'openIn' | 'copy') => {
    const exit = action === 'copy' ? null : exits[action];
    if (exit) return exit();
    const text = allowed[action] ? t('viewer.notPrintable') : t(`viewer.forbidden.${action}`);
    showToast({ text, tone: 'busy' });
  });

  useEffect(
    () =>
      screenGuard.guard(view.current!, {
        copy,
        openIn,
        screenshot,
        fieldsHoldDocument,
        printNotice,
        onShortcut: (action) => take(action),
        onCopyRefused: () => take('copy'),
      }),
    [view, copy, openIn, screenshot, fieldsHoldDocument, printNotice],
  );
}
