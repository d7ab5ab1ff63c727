import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { folderRows, type ZipFolder } from '../../../contract/archive/folder-tree';
import { dotted } from '../../lib/format';
import { EmptyList } from '../../ui/EmptyList';
import { ListCell } from '../../ui/ListCell';
import { Text } from '../../ui/Text';
import { metrics } from '../../ui/theme';
import { PasswordPrompt } from '../parts/PasswordPrompt';
import { Waiting } from '../parts/Waiting';
import type { ViewerProps } from '../types';
import { useChrome } from '../use-chrome';
import { EncodingSheet } from './EncodingSheet';
import { EntryRow, InnerFolderRow } from './EntryRow';
import { useExtraction } from './use-extraction';
import { useListing } from './use-listing';

export default function ArchiveViewer({ document, frame }: ViewerProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { listing, chooseEncoding } = useListing(document, frame);
  const { extraction, open, cancel } = useExtraction(document, frame);
  const [choosing, setChoosing] = useState(false);
  const [entered, setEntered] = useState<ZipFolder[]>([]);
  // Another encoding makes another tree, which starts at its root.
  const { path, rows } = useMemo(() => {
    if (!listing) return { path: [], rows: [] };
    const path = entered[0] === listing.root ? entered.slice(1) : [];
    return { path, rows: folderRows(path.at(-1) ?? listing.root) };
  }, [listing, entered]);
  const asking = extraction?.state === 'needsPassword' ? extraction : null;

  function goTo(folders: ZipFolder[]) {
    cancel();
    if (listing) setEntered([listing.root, ...folders]);
  }

  useChrome(frame, {
    status: listing ? t('archive.files', { count: listing.fileCount }) : undefined,
    menu: listing?.encoding
      ? [{ icon: 'language', label: t('archive.encoding'), onPress: () => setChoosing(true) }]
      : [],
    onBack: asking ? cancel : path.length > 0 ? () => goTo(path.slice(0, -1)) : undefined,
  });

  if (!listing) return <Waiting />;
  const { zip, encoding } = listing;
  if (asking) {
    const submit = (password: string) => void open(zip, asking.file, password);
    return <PasswordPrompt wrong={asking.wrong} onSubmit={submit} />;
  }
  const place = path.map(({ name }) => name).join(' / ');
  return (
    <View testID="viewer-archive" style={styles.fill}>
      {place !== '' && (
        <Text variant="label" tone="secondary" numberOfLines={2} style={styles.place}>
          {dotted(place)}
        </Text>
      )}
      {rows.length === 0 ? (
        <EmptyList icon="archive-outline" text={t('archive.empty')} />
      ) : (
        <FlashList
          key={place}
          data={rows}
          CellRendererComponent={ListCell}
          extraData={extraction}
          getItemType={(row) => ('index' in row ? 'file' : 'folder')}
          contentContainerStyle={{ paddingBottom: bottom + metrics.gutter }}
          renderItem={({ item: row }) =>
            'index' in row ? (
              <EntryRow
                zip={zip}
                file={row}
                extraction={extraction?.file === row ? extraction : null}
                onPress={() => void open(zip, row)}
                onCancel={cancel}
              />
            ) : (
              <InnerFolderRow folder={row} onPress={() => goTo([...path, row])} />
            )
          }
        />
      )}
      {choosing && encoding && (
        <EncodingSheet
          chosen={encoding}
          onChoose={chooseEncoding}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  place: { paddingHorizontal: metrics.gutter, paddingVertical: 8 },
});
