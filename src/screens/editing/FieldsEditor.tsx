import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { editLimits } from '../../../contract/edit-kinds';
import type { EditableField, EditableSection } from '../../../contract/editing';
import { dotted } from '../../lib/format';
import { browserOnly } from '../../ui/browser-only';
import { EmptyList } from '../../ui/EmptyList';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { metrics } from '../../ui/theme';
import { withText, type EditorProps } from './editor-props';
import { useCopyPolicy } from './use-copy-policy';

interface Row extends EditableField {
  section: EditableSection;
  number: number;
}

interface RowProps extends Pick<EditorProps, 'frozen' | 'mayCopy'> {
  row: Row;
  value: string;
  onType(row: Row, text: string): void;
}

const FieldRow = memo(function FieldRow({ row, value, frozen, mayCopy, onType }: RowProps) {
  const { t } = useTranslation();
  const { cell, number, locked } = row;
  return (
    <Field
      {...useCopyPolicy(mayCopy)}
      // For browsers that cannot fit a field to its text.
      {...browserOnly({ rows: Math.ceil((value.length + 1) / 40) })}
      multiline
      submitBehavior="newline"
      label={dotted(cell ?? t('editing.paragraph', { number }), locked && t('editing.locked'))}
      readOnly={frozen || locked}
      maxLength={cell ? editLimits.cellLength : undefined}
      value={value}
      onChangeText={(typed) => onType(row, typed)}
      style={[styles.input, locked && styles.locked]}
    />
  );
});

/** Paragraphs, cells or slide text, each in a field of its own. */
export function FieldsEditor({
  sections,
  ...editor
}: EditorProps & { sections: EditableSection[] }) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + metrics.gutter;
  const [query, setQuery] = useState('');
  const latest = useRef(editor);
  useLayoutEffect(() => void (latest.current = editor));
  // Always the same function, so that a key renders one field and not all.
  const onType = useCallback(({ key, text }: Row, typed: string) => {
    const { edits, onChange } = latest.current;
    onChange(withText(edits, key, typed, text));
  }, []);
  // By the text as it was opened, so that a field does not vanish while it is typed in.
  const rows = useMemo(() => {
    const wanted = query.trim().toLowerCase();
    return sections
      .flatMap((section) =>
        section.fields.map((field, index): Row => ({ ...field, section, number: index + 1 })),
      )
      .filter(
        ({ text, cell }) => text.toLowerCase().includes(wanted) || cell?.toLowerCase() === wanted,
      );
  }, [sections, query]);
  if (sections.length === 0)
    return <EmptyList icon="document-outline" text={t('editing.nothing')} />;

  const titleOf = ({ kind, name }: EditableSection) =>
    kind === 'sheet' ? name : t(`editing.sections.${kind}`, { name });
  return (
    <>
      <View style={[styles.column, styles.finder]}>
        <Field label={t('viewer.pdf.find')} value={query} onChangeText={setQuery} />
      </View>
      {/* A list that recycled its rows would hand the focused field to another paragraph. */}
      <FlatList
        data={rows}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom }]}
        ListEmptyComponent={<EmptyList icon="search" text={t('search.noResults', { query })} />}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {item.section !== rows[index - 1]?.section && (
              <Text
                role="heading"
                aria-level={2}
                variant="section"
                tone="accent"
                style={styles.title}
              >
                {titleOf(item.section)}
              </Text>
            )}
            <FieldRow
              row={item}
              value={editor.edits.texts[item.key] ?? item.text}
              frozen={editor.frozen}
              mayCopy={editor.mayCopy}
              onType={onType}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 760, alignSelf: 'center', paddingHorizontal: metrics.gutter },
  finder: { paddingBottom: 8 },
  row: { paddingTop: 12 },
  title: { paddingVertical: 8 },
  input: { paddingTop: 12, paddingBottom: 12, ...browserOnly({ fieldSizing: 'content' }) },
  locked: { backgroundColor: 'transparent' },
});
