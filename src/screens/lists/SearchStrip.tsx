import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { searchable, type Filters } from '../../state/search';
import { useBackDismisses } from '../../ui/system-back';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { anchorOf, type Anchor } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { metrics } from '../../ui/theme';
import { usePlace } from '../routes';
import { FilterSheet } from './FilterSheet';

interface Props {
  label: string;
  typed: string;
  onType(typed: string): void;
  /** Absent while there is nothing to filter. */
  filters?: Filters;
  onFilter(filters: Filters): void;
  byRepository?: boolean;
  /** More buttons at the end. */
  children?: ReactNode;
}

export function SearchStrip(props: Props) {
  const { label, typed, onType, filters, onFilter, byRepository, children } = props;
  const { t } = useTranslation();
  const { shown } = usePlace();
  const field = useRef<TextInput>(null);
  const [filtering, setFiltering] = useState<{ anchor?: Anchor } | null>(null);
  // In a browser a search is part of its page, as on any site.
  useBackDismisses(Platform.OS !== 'web' && shown && typed !== '' && (() => onType('')));

  useEffect(() => {
    if (!shown || Platform.OS !== 'web') return;
    const focusOnSlash = (event: KeyboardEvent) => {
      if (event.key !== '/' || (event.target as Element).closest('input, [role=dialog]')) return;
      event.preventDefault();
      field.current?.focus();
    };
    document.addEventListener('keydown', focusOnSlash);
    return () => document.removeEventListener('keydown', focusOnSlash);
  }, [shown]);

  return (
    <View style={styles.strip}>
      <View style={styles.controls}>
        <SearchField ref={field} label={label} value={typed} onChange={onType} />
        {filters && (
          <IconButton
            icon="funnel-outline"
            size={18}
            label={t('filter.title')}
            active={Boolean(filters.kind ?? filters.repositoryId)}
            onPress={(event) => setFiltering({ anchor: anchorOf(event) })}
          />
        )}
        {children}
      </View>
      {typed.trim() !== '' && !searchable(typed) && (
        <Text variant="caption" tone="secondary" aria-live="polite">
          {t('search.tooShort')}
        </Text>
      )}
      {shown && filtering && filters && (
        <FilterSheet
          {...{ filters, onFilter, byRepository }}
          anchor={filtering.anchor}
          onClose={() => setFiltering(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6, paddingHorizontal: metrics.gutter, paddingBottom: 10 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
