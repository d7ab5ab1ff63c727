import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { wholeText } from '../../../contract/edit-kinds';
import { browserOnly } from '../../ui/browser-only';
import { unremembered } from '../../ui/Field';
import { fontSize } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';
import { withText, type EditorProps } from './editor-props';
import { useCopyPolicy } from './use-copy-policy';

export function TextEditor({
  text,
  edits,
  frozen,
  mayCopy,
  onChange,
}: EditorProps & { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The field keeps its own text, so that a long file is not sent back to it at every key.
  const [initial] = useState(edits.texts[wholeText] ?? text);
  return (
    <TextInput
      {...unremembered}
      {...useCopyPolicy(mayCopy)}
      // With the default, `auto`, Chromium takes longer to fill a long field than to lay it out.
      {...browserOnly({ dir: null })}
      multiline
      aria-label={t('kinds.text')}
      keyboardAppearance="dark"
      readOnly={frozen}
      defaultValue={initial}
      onChangeText={(typed) => onChange(withText(edits, wholeText, typed, text))}
      style={[styles.input, { marginBottom: useSafeAreaInsets().bottom }]}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  input: {
    flex: 1,
    padding: metrics.gutter,
    backgroundColor: palette.card,
    color: palette.text,
    fontSize: fontSize(16),
    textAlignVertical: 'top',
    outlineOffset: -1,
    // Each line takes its own direction.
    ...browserOnly({ unicodeBidi: 'plaintext' }),
  },
}));
