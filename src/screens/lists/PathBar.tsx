import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Folder } from '../../../contract/model';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { metrics } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { useFolderName } from '../roots';

interface Props {
  path: Folder[];
  /** Words about the folder that the path leads to. */
  here: string;
  onJump(id: string): void;
  /** A button at the end. */
  children?: ReactNode;
}

/** The folders above this one, to jump up by. */
export function PathBar({ path, here, onJump, children }: Props) {
  const { t } = useTranslation();
  const folderName = useFolderName();
  const scroller = useRef<ScrollView>(null);
  return (
    <View role="navigation" aria-label={t('folder.path')} style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.steps}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {path.map(({ id, name }) => (
          <Fragment key={id}>
            <Touch onPress={() => onJump(id)} style={styles.step}>
              <Text variant="caption" tone="accent" numberOfLines={1}>
                {folderName(id, name)}
              </Text>
            </Touch>
            <Icon name="chevron-forward" size={12} tone="secondary" />
          </Fragment>
        ))}
        <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.here}>
          {here}
        </Text>
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginTop: -8, paddingEnd: 4 },
  here: { maxWidth: 200, paddingHorizontal: 6 },
  steps: { minHeight: metrics.target, alignItems: 'center', paddingHorizontal: metrics.gutter - 6 },
  step: {
    minWidth: metrics.target,
    maxWidth: 200,
    minHeight: metrics.target,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 10,
    outlineOffset: -2,
  },
});
