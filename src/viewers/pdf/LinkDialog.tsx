import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Dialog } from '../../ui/Dialog';
import { showFailure } from '../../ui/toasts';

/** A link's words can say anything, so its address is shown before the app is left. */
export function LinkDialog({ url, onClose }: { url: string; onClose(): void }) {
  const { t } = useTranslation();
  function follow() {
    onClose();
    Linking.openURL(url).catch(showFailure);
  }
  return (
    <Dialog
      title={t('viewer.pdf.leaveByLink')}
      message={url}
      confirm={{ label: t('common.open'), onPress: follow }}
      onClose={onClose}
    />
  );
}
