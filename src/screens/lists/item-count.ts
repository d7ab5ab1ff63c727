import type { Folder } from '../../../contract/model';
import { i18n } from '../../lib/translation';

/** A folder that has not been read at its source is not known to be empty. */
export const itemCountText = ({ itemCount, unread }: Folder) =>
  unread ? i18n.t('folder.title') : i18n.t('folder.items', { count: itemCount });
