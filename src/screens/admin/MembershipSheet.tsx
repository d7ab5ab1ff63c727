import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListQuery } from '../../../contract/admin';
import { codeText } from '../../lib/translation';
import type { Listing } from '../../state/administration';
import { useSubmission } from '../../state/loading';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Field';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Tile } from '../../ui/Tile';
import { useLayers } from './layers';
import { LongList } from './LongList';

interface Props<Row, Query> {
  title: string;
  list: Listing<Row, Query>;
  filter: Partial<Query>;
  icon: IconName;
  advice?: string;
  describe(row: Row): { name: string; detail?: string; icon?: IconName; onPress?(): void };
  remove(row: Row): Promise<unknown>;
  /** The form that adds people. */
  adding?: ReactElement;
}

/** Who belongs to a group or a folder, or what someone belongs to. */
export function MembershipSheet<Row extends { id: string }, Query extends ListQuery>(
  props: Props<Row, Query>,
) {
  const { title, describe, remove, adding, ...listed } = props;
  const { t } = useTranslation();
  const { show, close, changed } = useLayers();
  const { error, submit } = useSubmission();

  function row(entry: Row, first: boolean) {
    const { icon = listed.icon, ...summary } = describe(entry);
    return (
      <ListRow
        {...summary}
        first={first}
        tile={<Tile icon={icon} />}
        trailing={
          <IconButton
            icon="remove-circle-outline"
            shape="bare"
            tone="failure"
            label={t('sharing.remove', { name: summary.name })}
            onPress={() => submit(() => remove(entry).then(changed))}
          />
        }
      />
    );
  }

  const footer = (
    <>
      {error && <Problem centred text={codeText(error)} />}
      {adding && (
        <Button icon="person-add-outline" label={t('sharing.add')} onPress={() => show(adding)} />
      )}
    </>
  );
  return (
    <Sheet tall {...{ title, footer }} onClose={close}>
      <LongList inSheet {...listed} row={row} />
    </Sheet>
  );
}
