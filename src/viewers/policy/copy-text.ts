import { i18n } from '../../lib/translation';
import { copyToClipboard } from '../../platform/clipboard';
import { showFailure, showToast } from '../../ui/toasts';

/** For menu rows that exist only while policy allows copying. */
export function copyText(text: Promise<string>): void {
  text
    .then(copyToClipboard)
    .then((copied) =>
      copied ? showToast({ text: i18n.t('viewer.copied') }) : showFailure(undefined),
    )
    .catch(showFailure);
}
