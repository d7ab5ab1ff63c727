import { useTranslation } from 'react-i18next';
import { fileKinds } from '../../../contract/file-kinds';
import type { Filters } from '../../state/search';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { Sheet, type Anchor } from '../../ui/Sheet';
import { useRepositories } from '../roots';

interface Props {
  filters: Filters;
  byRepository?: boolean;
  anchor?: Anchor;
  onFilter(filters: Filters): void;
  onClose(): void;
}

export function FilterSheet({ filters, byRepository, anchor, onFilter, onClose }: Props) {
  const { t } = useTranslation();
  const repositories = useRepositories();
  return (
    <Sheet
      title={t('filter.title')}
      anchor={anchor}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipGroup
        label={t('filter.type')}
        choices={[
          { value: undefined, label: t('filter.anyType') },
          ...fileKinds.map((value) => ({ value, label: t(`kinds.${value}`) })),
        ]}
        chosen={filters.kind}
        onChoose={(kind) => onFilter({ ...filters, kind })}
      />
      {byRepository && (
        <ChipGroup
          label={t('filter.repository')}
          choices={[
            { value: undefined, label: t('filter.anyRepository') },
            ...repositories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          chosen={filters.repositoryId}
          onChoose={(repositoryId) => onFilter({ ...filters, repositoryId })}
        />
      )}
    </Sheet>
  );
}
