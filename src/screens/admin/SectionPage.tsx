import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { PageHeader } from '../../ui/PageHeader';
import { Text } from '../../ui/Text';
import { metrics, useWide } from '../../ui/theme';
import { useBottomClearance } from '../Page';
import { useGo } from '../routes';

interface HeaderProps {
  title: string;
  add?: { label: string; onPress(): void };
}

/** Beside the menu there is nothing to go back to. */
export function SectionHeader({ title, add }: HeaderProps) {
  const go = useGo();
  return (
    <PageHeader title={title} onBack={useWide() ? undefined : go.back}>
      {add && <IconButton icon="add" {...add} />}
    </PageHeader>
  );
}

export function Explanation({ text }: { text: string }) {
  return (
    <Text tone="secondary" style={styles.explanation}>
      {text}
    </Text>
  );
}

/** A section that is short enough to be cards. */
export function SectionPage({ children, ...header }: HeaderProps & { children: ReactNode }) {
  return (
    <>
      <SectionHeader {...header} />
      <ScrollView contentContainerStyle={{ paddingBottom: useBottomClearance() }}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: metrics.gutter, paddingBottom: 16 },
});
