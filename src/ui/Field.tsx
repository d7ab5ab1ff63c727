import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontSize, Text, useLeadingSide } from './Text';
import { makeStyles, usePalette } from './theme';

/** Keeps what is typed out of the browser's autofill and the keyboard's dictionary, both on disk. */
export const unremembered = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  autoCapitalize: 'none',
  importantForAutofill: 'no',
} satisfies TextInputProps;

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, style, ...rest }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const textAlign = useLeadingSide();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...unremembered}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.secondary}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={2}
        submitBehavior="submit"
        blurOnSubmit={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          { textAlign },
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...rest}
      />
      {error ? <Problem text={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** An error beside the control that it concerns. */
export function Problem({ text, centred }: { text: string; centred?: boolean }) {
  return (
    <Text role="alert" aria-live="assertive" variant="caption" tone="failure" centred={centred}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles((palette) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
    // Safari zooms the page when a smaller field takes the focus.
    fontSize: fontSize(16),
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: palette.accent, outlineWidth: 1, outlineColor: palette.accent },
  invalid: { borderColor: palette.failure, outlineColor: palette.failure },
}));
