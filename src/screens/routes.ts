import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useContext, useMemo } from 'react';
import type { FileView } from '../../contract/model';

/** In the order and the cards of the menu. */
export const adminSections = [
  ['policy', 'devices', 'enrolment'],
  ['users', 'groups', 'provider'],
  ['repositories', 'folders', 'gateways'],
  ['record'],
] as const;
export type AdminSection = (typeof adminSections)[number][number];

/** Parameters end up in the address and the browser's history, so they hold ids and never names. */
export type Routes = {
  Home: undefined;
  Folder: { id: string };
  File: { id: string };
  Activity: undefined;
  Settings: undefined;
  Deleted: undefined;
  Admin: undefined;
  AdminSection: { id: AdminSection };
};

export interface Place {
  /** False while another page, another tab or a full-screen Viewer covers this page. */
  shown: boolean;
  /** The file that the Viewer shows over or beside this page. */
  viewedId?: string;
  /** Tells the Viewer which files lie before and after the one it shows. */
  offerSiblings(files: FileView[]): void;
}

export const PlaceContext = createContext<Place>({ shown: true, offerSiblings() {} });
export const usePlace = () => useContext(PlaceContext);

/** True while the page is shown or lies under the Viewer, so opening a file does not change it. */
export const InFrontContext = createContext(true);
export const useInFront = () => useContext(InFrontContext);

export function useGo() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  return useMemo(() => {
    const viewer = () => {
      const top = navigation.getState().routes.at(-1);
      return top?.name === 'File' ? top : undefined;
    };
    return {
      toFolder: (id: string) => navigation.navigate('Folder', { id }, { pop: true }),
      toFile: (id: string) => navigation.navigate('File', { id }),
      toDeleted: () => navigation.navigate('Deleted'),
      toAdmin: (id?: AdminSection) =>
        id ? navigation.navigate('AdminSection', { id }) : navigation.navigate('Admin'),
      back: () => navigation.dispatch(StackActions.pop(viewer() ? 2 : 1)),
    };
  }, [navigation]);
}
