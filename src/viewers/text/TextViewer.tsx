import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { encodings, type Encoding } from '../../../contract/text-encodings';
import { codeText } from '../../lib/translation';
import { EmptyList } from '../../ui/EmptyList';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { Waiting } from '../parts/Waiting';
import { copyText } from '../policy/copy-text';
import type { Chrome, ViewerProps, ViewerTool } from '../types';
import { useLoaded } from '../use-loaded';
import { isTabular, readTable, tableLimits } from './table';
import { TableView } from './TableView';
import { openText } from './text-blocks';
import { TextScroller } from './TextScroller';

/** Android's clipboard refuses about a megabyte, and this much text is already 100 printed pages. */
const wholeTextBytes = 400 * 1024;

/** Whatever the file holds, it is shown as text or as a table, and never run. */
export default function TextViewer({ document, frame, allowed }: ViewerProps) {
  const { t, i18n } = useTranslation();
  const [chosen, setChosen] = useState<Encoding | null>(null);
  const [choosing, setChoosing] = useState(false);
  const [asText, setAsText] = useState(false);
  const { language } = i18n;
  const loaded = useLoaded(
    frame,
    useCallback(async () => {
      const source = await document.part('content');
      const file = await openText(source, language, chosen);
      const tabular = isTabular(document.mimeType) && source.size <= tableLimits.bytes;
      return { file, table: tabular ? readTable(await file.whole()) : null };
    }, [document, language, chosen]),
  );

  if (!loaded) return <Waiting />;
  if (document.sizeBytes === 0) {
    return (
      <View testID="viewer-text" style={styles.fill}>
        <EmptyList icon="document-text-outline" text={codeText('file_empty')} />
      </View>
    );
  }

  const { file, table } = loaded;
  const small = document.sizeBytes <= wholeTextBytes;
  const menu: (ViewerTool | false | null)[] = [
    table && {
      icon: asText ? 'grid-outline' : 'reorder-four-outline',
      label: asText ? t('viewer.text.asTable') : t('viewer.text.asText'),
      onPress: () => setAsText(!asText),
    },
    {
      icon: 'language-outline',
      label: t('viewer.text.encoding'),
      onPress: () => setChoosing(true),
    },
    allowed.copy &&
      small && {
        icon: 'copy-outline',
        label: t('viewer.text.copyAll'),
        onPress: () => copyText(file.whole()),
      },
  ];
  const chrome: Chrome = {
    menu: menu.filter((tool) => !!tool),
    printable: small ? async () => ({ kind: 'text', text: await file.whole() }) : undefined,
  };
  const shared = { frame, chrome, selectable: allowed.copy };
  return (
    <>
      {table && !asText ? (
        <TableView {...shared} table={table} />
      ) : (
        <TextScroller {...shared} file={file} />
      )}
      {choosing && (
        <Sheet title={t('viewer.text.encoding')} onClose={() => setChoosing(false)}>
          {encodings.map((encoding) => (
            <SheetRow
              key={encoding}
              label={encoding}
              checked={encoding === file.encoding}
              onPress={() => {
                setChoosing(false);
                setChosen(encoding);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
