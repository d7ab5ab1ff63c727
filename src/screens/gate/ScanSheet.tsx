import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readSetupCode, type SetupCode } from '../../lib/setup-code';
import { CodeScanner } from '../../platform/CodeScanner';
import { EmptyList } from '../../ui/EmptyList';
import { Problem } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function ScanSheet(props: { onScanned(code: SetupCode): void; onClose(): void }) {
  const { t } = useTranslation();
  const [foreign, setForeign] = useState(false);
  const footer = foreign ? (
    <Problem centred text={t('setup.notOurCode')} />
  ) : (
    <Text variant="caption" tone="secondary" centred>
      {t('setup.scanHint')}
    </Text>
  );
  return (
    <Sheet tall title={t('setup.scan')} footer={footer} onClose={props.onClose}>
      <CodeScanner
        style={styles.camera}
        onCode={(text) => {
          const code = readSetupCode(text);
          if (code) props.onScanned(code);
          else setForeign(true);
        }}
        renderRefusal={(openSettings) => (
          <EmptyList
            icon="camera-outline"
            text={t('setup.cameraRefused')}
            action={{ label: t('setup.openSystemSettings'), onPress: openSettings }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
