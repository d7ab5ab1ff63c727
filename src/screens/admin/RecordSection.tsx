import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { RecordDetails, RecordedAction, RecordTopic } from '../../../contract/admin-record';
import { dateTimeText, dotted } from '../../lib/format';
import { i18n } from '../../lib/translation';
import { useAdministration } from '../../state/administration';
import { Facts } from '../../ui/Facts';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Tile } from '../../ui/Tile';
import { reasonText } from '../gate/Halted';
import { useLayers } from './layers';
import { LongList } from './LongList';
import { SectionHeader } from './SectionPage';

const topics: Record<RecordTopic, [label: ParseKeys, icon: IconName]> = {
  policy: ['admin.sections.policy', 'shield-outline'],
  user: ['admin.sections.users', 'person-outline'],
  password: ['password.label', 'key-outline'],
  group: ['admin.sections.groups', 'people-outline'],
  groupMember: ['actions.members', 'people-outline'],
  assignment: ['admin.assignedFolders', 'folder-outline'],
  device: ['settings.devices', 'phone-portrait-outline'],
  repository: ['home.repositories', 'server-outline'],
  gateway: ['admin.sections.gateways', 'git-network-outline'],
  provider: ['admin.sections.provider', 'log-in-outline'],
  enrolment: ['admin.sections.management', 'ribbon-outline'],
  enrolmentToken: ['admin.management.token.title', 'key-outline'],
  mdmKey: ['admin.management.key.title', 'key-outline'],
};

const detailLabels: Partial<Record<string, ParseKeys>> = {
  name: 'facts.name',
  displayName: 'facts.name',
  email: 'admin.user.email',
  role: 'admin.user.administrator',
  permission: 'sharing.permission',
  model: 'report.fields.model',
  reason: 'admin.device.reason',
  enrolled: 'admin.device.enrolment',
  requireEnrolment: 'admin.management.require',
  kind: 'filter.type',
  baseUrl: 'admin.repository.address',
  username: 'admin.repository.username',
  needsVpn: 'admin.repository.needsVpn',
};

/** The first of these keys that has a text, or else the words as they were recorded. */
const textOr = (recorded: string, ...keys: string[]): string =>
  i18n.t(keys as ParseKeys[], { defaultValue: recorded });

function factOf([field, value]: [string, RecordDetails[string]]): [string, string] {
  const keys = [detailLabels[field] ?? `admin.policy.${field}`, `admin.provider.fields.${field}`];
  const label = textOr(field, ...keys);
  const shown = field === 'role' ? value === 'admin' : value;
  if (typeof shown === 'boolean') return [label, i18n.t(shown ? 'report.yes' : 'report.no')];
  const text = String(shown ?? '');
  if (field === 'reason') return [label, reasonText(text)];
  if (field === 'permission') return [label, textOr(text, `facts.grants.${text}`)];
  return [label, field === 'kind' ? textOr(text, `home.repositoryKinds.${text}`) : text];
}

function ActionRow({ action, first }: { action: RecordedAction; first: boolean }) {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const { verb, subject, actorEmail, createdAt, details } = action;
  const [topic, icon] = topics[action.topic];
  const deed = dotted(t(topic), t(`admin.verbs.${verb}`));
  const when = dateTimeText(createdAt);
  const sheet = (
    <Sheet title={deed} onClose={close}>
      <Facts
        facts={[
          [t('admin.subject'), subject],
          [t('admin.when'), when],
          [t('admin.actor'), actorEmail],
          ...Object.entries(details).map(factOf),
        ]}
      />
    </Sheet>
  );
  return (
    <ListRow
      chevron
      first={first}
      tile={<Tile icon={icon} />}
      name={deed}
      detail={dotted(subject, when, actorEmail)}
      onPress={() => show(sheet)}
    />
  );
}

export function RecordSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('admin.sections.record')} />
      <LongList
        list={useAdministration().actions}
        icon="reader-outline"
        row={(action, first) => <ActionRow {...{ action, first }} />}
      />
    </>
  );
}
