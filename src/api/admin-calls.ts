import type {
  Account,
  AccountPatch,
  AccountQuery,
  Assignment,
  AssignmentQuery,
  CompanyFolder,
  CompanyFolderQuery,
  DeviceQuery,
  Group,
  GroupQuery,
  ListQuery,
  MadePassword,
  NewAccount,
  PasswordChange,
} from '../../contract/admin';
import type { RecordedAction } from '../../contract/admin-record';
import type { DeviceVerdict, ListedDevice } from '../../contract/devices';
import type { AddedGateway, GatewayList } from '../../contract/gateways';
import type {
  DeviceManagement,
  IssuedSecret,
  ProviderChange,
  ProviderSettings,
} from '../../contract/identity';
import type { Policy } from '../../contract/model';
import type {
  ConnectionReport,
  ConnectionTest,
  NewRepository,
  RepositoryList,
  RepositoryPatch,
} from '../../contract/repositories';
import { dataOf, type Send } from './client';

export type Listing<Row, Query> = (
  query: Partial<Query>,
) => Promise<{ rows: Row[]; next: string | null }>;

export type ManagementSecret = 'enrolment-token' | 'mdm-key';

/** What administrators do, and every user's change of password. Nothing is kept on the device. */
export function adminCalls(send: Send) {
  const call = <Data>(method: string, url: string, data?: object) =>
    dataOf(send<Data>({ method, url, data }));
  const admin = <Data>(method: string, path: string, data?: object) =>
    call<Data>(method, `/admin/${path}`, data);
  const listing =
    <Row, Query>(name: string): Listing<Row, Query> =>
    async (params) => {
      type Page = Record<string, Row[]> & { next: string | null };
      const page = await dataOf(send<Page>({ url: `/admin/${name}`, params }));
      return { rows: page[name] ?? [], next: page.next };
    };

  return {
    changePassword: (change: PasswordChange) => call('post', '/me/password', change),
    changePolicy: (patch: Partial<Policy>) => call('patch', '/policy', patch),

    users: listing<Account, AccountQuery>('users'),
    addUser: (user: NewAccount) => admin<Account & MadePassword>('post', 'users', user),
    changeUser: (id: string, patch: AccountPatch) => admin('patch', `users/${id}`, patch),
    resetPassword: (id: string) => admin<MadePassword>('post', `users/${id}/password`),
    unlinkUser: (id: string) => admin('delete', `users/${id}/provider-account`),

    groups: listing<Group, GroupQuery>('groups'),
    addGroup: (name: string) => admin('post', 'groups', { name }),
    renameGroup: (id: string, name: string) => admin('patch', `groups/${id}`, { name }),
    removeGroup: (id: string) => admin('delete', `groups/${id}`),
    setGroupMember: (id: string, userId: string, belongs: boolean) =>
      admin(belongs ? 'put' : 'delete', `groups/${id}/members/${userId}`),

    folders: listing<CompanyFolder, CompanyFolderQuery>('folders'),
    assignments: listing<Assignment, AssignmentQuery>('assignments'),

    devices: listing<ListedDevice, DeviceQuery>('devices'),
    judgeDevice: (id: string, verdict: DeviceVerdict) =>
      admin('put', `devices/${id}/compliance`, verdict),
    enrolDevice: (id: string, enrolled: boolean) =>
      admin('put', `devices/${id}/enrolment`, { enrolled }),
    wipeDevice: (id: string) => admin('post', `devices/${id}/wipe`),

    management: () => admin<DeviceManagement>('get', 'device-management'),
    requireEnrolment: (requireEnrolment: boolean) =>
      admin('patch', 'device-management', { requireEnrolment }),
    issueSecret: (which: ManagementSecret) =>
      admin<IssuedSecret>('post', `device-management/${which}`),
    revokeSecret: (which: ManagementSecret) => admin('delete', `device-management/${which}`),

    provider: () => admin<ProviderSettings>('get', 'provider'),
    setProvider: (provider: ProviderChange) => admin('put', 'provider', provider),
    removeProvider: () => admin('delete', 'provider'),

    repositories: () => admin<RepositoryList>('get', 'repositories'),
    addRepository: (repository: NewRepository) => admin('post', 'repositories', repository),
    changeRepository: (id: string, patch: RepositoryPatch) =>
      admin('patch', `repositories/${id}`, patch),
    removeRepository: (id: string) => admin('delete', `repositories/${id}`),
    testConnection: (test: ConnectionTest) =>
      admin<ConnectionReport>('post', 'repositories/test', test),

    gateways: () => admin<GatewayList>('get', 'gateways'),
    addGateway: (name: string) => admin<AddedGateway>('post', 'gateways', { name }),
    removeGateway: (id: string) => admin('delete', `gateways/${id}`),

    actions: listing<RecordedAction, ListQuery>('actions'),
  };
}

export type AdminCalls = ReturnType<typeof adminCalls>;
