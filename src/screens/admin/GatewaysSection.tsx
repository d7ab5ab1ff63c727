import { useTranslation } from 'react-i18next';
import type { AddedGateway, Gateway } from '../../../contract/gateways';
import { dateTimeText, dotted } from '../../lib/format';
import { useAdministration, useAdminValue } from '../../state/administration';
import { useStatus } from '../../state/container';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Tile } from '../../ui/Tile';
import { FormDialog } from '../forms/FormDialog';
import { Unloaded } from '../sharing/parts';
import { CopyableField, nameCodes, Question, SecretDialog } from './dialogs';
import { useLayers } from './layers';
import { Explanation, SectionPage } from './SectionPage';

const pollMs = 3000;

function TokenShown({ gateway: { name, token } }: { gateway: AddedGateway }) {
  const { t } = useTranslation();
  const { server } = useStatus();
  return (
    <SecretDialog title={name} label={t('admin.gateway.token')} secret={token}>
      <CopyableField
        label={t('admin.gateway.instruction')}
        value={`satchel gateway --server ${server} --token-file FILE --allow HOST:PORT`}
      />
    </SecretDialog>
  );
}

function GatewayRow({ gateway }: { gateway: Gateway }) {
  const { t } = useTranslation();
  const { show } = useLayers();
  const { removeGateway } = useAdministration();
  const { id, name, connected, hosts, lastSeenAt } = gateway;
  const lastSeen = lastSeenAt && t('admin.gateway.lastSeen', { when: dateTimeText(lastSeenAt) });
  const remove = (
    <Question
      title={name}
      message={t('admin.gateway.deleteWarning')}
      action={t('actions.delete')}
      act={() => removeGateway(id)}
    />
  );
  return (
    <ListRow
      tile={<Tile icon="git-network-outline" />}
      name={name}
      detail={
        connected
          ? dotted(t('admin.gateway.connected'), hosts.join(', '))
          : dotted(t('admin.gateway.disconnected'), lastSeen)
      }
      detailTone={connected ? 'accent' : 'failure'}
      trailing={
        <IconButton
          icon="remove-circle-outline"
          shape="bare"
          tone="failure"
          label={t('sharing.remove', { name })}
          onPress={() => show(remove)}
        />
      }
    />
  );
}

export function GatewaysSection() {
  const { t } = useTranslation();
  const { show, close, revision } = useLayers();
  const { gateways, addGateway } = useAdministration();
  const { value, error, reload } = useAdminValue(gateways, revision, pollMs);
  const label = t('admin.gateway.add');
  const adding = (
    <FormDialog
      title={label}
      confirmLabel={t('folder.create')}
      initial={{ name: '' }}
      inputs={[{ name: 'name', label: t('facts.name'), codes: nameCodes }]}
      save={async ({ name }) => show(<TokenShown gateway={await addGateway(name)} />)}
      onClose={close}
    />
  );
  return (
    <SectionPage title={t('admin.sections.gateways')} add={{ label, onPress: () => show(adding) }}>
      <Explanation text={t('admin.gateway.explanation')} />
      {!value && <Unloaded {...{ error, reload }} />}
      {value?.gateways.length === 0 && (
        <EmptyList icon="git-network-outline" text={t('admin.nothing')} />
      )}
      {value?.gateways[0] && (
        <Card>
          {value.gateways.map((gateway) => (
            <GatewayRow key={gateway.id} gateway={gateway} />
          ))}
        </Card>
      )}
    </SectionPage>
  );
}
