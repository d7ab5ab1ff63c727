import { useTranslation } from 'react-i18next';
import type { FileView } from '../../../contract/model';
import { useFavouriteIds, useLocalState, useMarking } from '../../state/marks';
import type { ViewerProps, ViewerTool } from '../types';

/** The menu's rows for the stored file, which an entry of a zip does not have. */
export function useFileMenu(file: FileView, allowed: ViewerProps['allowed']): ViewerTool[] {
  const { t } = useTranslation();
  const { setFavourite, setOffline } = useMarking();
  const favourite = useFavouriteIds().has(file.id);
  const { keptBy } = useLocalState(file);
  const menu: ViewerTool[] = [
    {
      icon: favourite ? 'star' : 'star-outline',
      label: favourite ? t('actions.unfavourite') : t('actions.favourite'),
      onPress: () => setFavourite([file], !favourite),
    },
  ];
  if (allowed.offline && keptBy !== 'folder') {
    menu.push({
      icon: keptBy ? 'remove-circle-outline' : 'arrow-down-circle-outline',
      label: keptBy ? t('actions.releaseOffline') : t('actions.keepOffline'),
      onPress: () => setOffline([file], !keptBy),
    });
  }
  return menu;
}
