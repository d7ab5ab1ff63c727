import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { OutlineEntry } from '../../platform/pdf/types';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { metrics } from '../../ui/theme';
import { Touch } from '../../ui/Touch';

const deepestIndent = 5;

export function OutlineSheet({ outline, onClose }: { outline: OutlineEntry[]; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('viewer.pdf.outline')} onClose={onClose}>
      <FlatList
        data={outline}
        initialNumToRender={20}
        renderItem={({ item: { title, depth, open } }) => (
          <Touch
            style={[
              styles.row,
              { paddingStart: metrics.gutter * (1 + Math.min(depth, deepestIndent)) },
            ]}
            onPress={() => {
              onClose();
              open();
            }}
          >
            <Text variant={depth === 0 ? 'name' : 'body'} numberOfLines={2}>
              {title}
            </Text>
          </Touch>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: metrics.target, justifyContent: 'center', paddingEnd: metrics.gutter },
});
