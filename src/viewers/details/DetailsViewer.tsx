import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { extensionOf } from '../../../contract/names';
import { dotted, sizeText } from '../../lib/format';
import { codeText } from '../../lib/translation';
import { StatusPage } from '../../ui/StatusPage';
import type { ViewerProps } from '../types';

export default function DetailsViewer({ document, allowed }: ViewerProps) {
  const { t } = useTranslation();
  return (
    <View testID="viewer-details" style={styles.page}>
      <StatusPage
        icon="document-outline"
        title={document.name}
        lines={[
          dotted(extensionOf(document.name).toUpperCase(), sizeText(document.sizeBytes)),
          codeText('preview_unsupported'),
          allowed.openIn && t('viewer.openInHint'),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
