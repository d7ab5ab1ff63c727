import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import type { Findings } from '../../platform/pdf/types';
import { unremembered } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { fontSize, Text } from '../../ui/Text';
import { makeStyles, metrics, usePalette } from '../../ui/theme';

interface Props {
  ref: Ref<TextInput>;
  findings: Findings | null;
  onQuery(query: string): void;
  onStep(step: 1 | -1): void;
  onClose(): void;
}

export function FindBar({ ref, findings, onQuery, onStep, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [query, setQuery] = useState('');
  const shown = query.trim() ? findings : null;
  const stepper = { shape: 'bare', disabled: !shown?.total } as const;
  return (
    <View testID="viewer-find" style={styles.bar}>
      <View style={styles.row}>
        <TextInput
          {...unremembered}
          ref={ref}
          autoFocus
          aria-label={t('viewer.pdf.find')}
          placeholder={t('viewer.pdf.find')}
          placeholderTextColor={palette.secondary}
          keyboardAppearance={palette.scheme}
          returnKeyType="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={query}
          onChangeText={(typed) => {
            setQuery(typed);
            onQuery(typed.trim());
          }}
          onSubmitEditing={() => shown?.total && onStep(1)}
          style={styles.input}
        />
        <Text role="status" variant="caption" tone={shown?.total ? 'secondary' : 'failure'}>
          {shown && t('viewer.position', { current: shown.current, total: shown.total })}
        </Text>
        <IconButton
          {...stepper}
          icon="chevron-up"
          label={t('viewer.pdf.previousMatch')}
          onPress={() => onStep(-1)}
        />
        <IconButton
          {...stepper}
          icon="chevron-down"
          label={t('viewer.pdf.nextMatch')}
          onPress={() => onStep(1)}
        />
        <IconButton shape="bare" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {shown?.excerpt ? (
        <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.excerpt}>
          {shown.excerpt}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { marginHorizontal: 8, marginBottom: 8, borderRadius: 22, backgroundColor: palette.tile },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.target,
    paddingStart: metrics.gutter,
    paddingEnd: 8,
    color: palette.text,
    fontSize: fontSize(16),
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  excerpt: { paddingHorizontal: metrics.gutter, paddingBottom: 10 },
}));
