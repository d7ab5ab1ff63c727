import { useSyncExternalStore, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { dotted } from '../../lib/format';
import { useExits } from '../policy/use-exits';
import { useGuard } from '../policy/use-guard';
import type { ViewedDocument, ViewerProps, ViewerTool } from '../types';
import type { ChromeStore } from './chrome-store';
import { useBack } from './use-back';
import { ViewerHeader } from './ViewerHeader';

interface Props {
  document: ViewedDocument;
  name: string;
  fromOfflineCopy: boolean;
  allowed: ViewerProps['allowed'];
  chromeStore: ChromeStore;
  /** What the guard covers. */
  layer: RefObject<View | null>;
  fileMenu: ViewerTool[];
  failed: boolean;
  onLeave(): void;
}

/** The controls and the guard of the document in front. */
export function DocumentHeader({ document, allowed, chromeStore, onLeave, ...props }: Props) {
  const { t } = useTranslation();
  const chrome = useSyncExternalStore(chromeStore.subscribe, chromeStore.get);
  const exits = useExits(document, allowed, chrome.printable);
  useGuard(props.layer, allowed, exits);
  useBack(chrome.onBack ?? (document.depth > 0 ? onLeave : undefined));

  const menu = [...(chrome.menu ?? []), ...props.fileMenu];
  if (exits.print && !props.failed) {
    menu.push({ icon: 'print-outline', label: t('viewer.print'), onPress: exits.print });
  }
  if (exits.openIn) {
    menu.push({ icon: 'open-outline', label: t('viewer.openIn'), onPress: exits.openIn });
  }
  return (
    <ViewerHeader
      {...chrome}
      name={props.name}
      status={dotted(props.fromOfflineCopy && t('viewer.offlineCopy'), chrome.status)}
      menu={menu}
      busy={exits.busy}
      onBack={chrome.onBack ?? onLeave}
    />
  );
}
