// The browser's address for each place, and back. An address holds ids and never a name.
import type { NavigationState, PartialState } from '@react-navigation/native';
import { adminSections } from '../screens/routes';

type State = NavigationState | PartialState<NavigationState>;

const id = '([0-9a-f-]{36})';
const browsing = new RegExp(`^/app(/activity)?(?:/folders/${id})?(?:/files/${id})?/?$`);
const settings = /^\/app\/settings(\/deleted)?\/?$/;
const admin = new RegExp(`^/app/admin(?:/(${adminSections.flat().join('|')}))?/?$`);

const stack = (...routes: ({ name: string; params?: object } | '' | undefined)[]) => {
  const present = routes.filter((route) => !!route);
  return { index: present.length - 1, routes: present };
};

/** An address that is not ours leads Home. */
export function stateOf(address: string): PartialState<NavigationState> {
  const path = address.replace(/[?#].*/, '');
  const inSettings = settings.exec(path);
  if (inSettings) {
    const state = stack({ name: 'Settings' }, inSettings[1] && { name: 'Deleted' });
    return { routes: [{ name: 'SettingsTab', state }] };
  }
  const inAdmin = admin.exec(path);
  if (inAdmin) {
    const section = inAdmin[1] && { name: 'AdminSection', params: { id: inAdmin[1] } };
    const state = stack({ name: 'Home' }, { name: 'Admin' }, section);
    return { routes: [{ name: 'HomeTab', state }] };
  }
  const [, activity, folder, file] = browsing.exec(path) ?? [];
  const first = activity ? 'Activity' : 'Home';
  const state = stack(
    { name: first },
    folder && { name: 'Folder', params: { id: folder } },
    file && { name: 'File', params: { id: file } },
  );
  return { routes: [{ name: `${first}Tab`, state }] };
}

export const idOf = (route?: { params?: object }) => (route?.params as { id?: string })?.id;

/** The routes of the tab in front: its page, and the file that is viewed over it. */
export function placeOf(tabs: State) {
  const tab = tabs.routes[tabs.index ?? 0];
  const routes: { name: string; params?: object }[] = tab?.state?.routes ?? [];
  const top = routes.at(-1);
  const file = top?.name === 'File' ? top : undefined;
  return { tab: tab?.name, page: routes.at(file ? -2 : -1), fileId: idOf(file) };
}

export const isAdminPage = (page?: { name: string }) => Boolean(page?.name.startsWith('Admin'));

export function addressOf(tabs: State): string {
  const { tab, page, fileId } = placeOf(tabs);
  if (tab === 'SettingsTab')
    return page?.name === 'Deleted' ? '/app/settings/deleted' : '/app/settings';
  const steps = [
    tab === 'ActivityTab' && 'activity',
    isAdminPage(page) && 'admin',
    page?.name === 'AdminSection' && idOf(page),
    page?.name === 'Folder' && `folders/${idOf(page)}`,
    fileId && `files/${fileId}`,
  ];
  return `/app/${steps.filter(Boolean).join('/')}`;
}
