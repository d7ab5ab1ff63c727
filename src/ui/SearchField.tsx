import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { browserOnly } from './browser-only';
import { unremembered } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { fontSize, useLeadingSide } from './Text';
import { makeStyles, metrics, usePalette } from './theme';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, value, onChange, ref }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const textAlign = useLeadingSide();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name="search" size={17} tone="secondary" />
      <TextInput
        {...unremembered}
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondary}
        keyboardAppearance={palette.scheme}
        enterKeyHint="search"
        maxLength={255}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onChange('')}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { textAlign }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          shape="bare"
          tone="secondary"
          size={18}
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 13,
    borderRadius: 999,
    backgroundColor: palette.tile,
    boxShadow: `inset 0 0 0 1px ${palette.outline}`,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${palette.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.target,
    paddingHorizontal: 8,
    color: palette.text,
    fontSize: fontSize(16),
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...browserOnly({ textOverflow: 'ellipsis' }),
  },
}));
