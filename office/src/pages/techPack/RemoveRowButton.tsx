import {ActionIcon} from '@mantine/core';
import {IconTrash} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';

export function RemoveRowButton({
  rowIndex,
  onRemove,
}: {
  rowIndex: number;
  onRemove: (rowIndex: number) => void;
}) {
  const {t} = useTranslation('techPack');
  return (
    <ActionIcon
      variant="subtle"
      color="neutral"
      size={36}
      aria-label={t('removeRow', {row: rowIndex + 1})}
      onClick={() => onRemove(rowIndex)}>
      <IconTrash aria-hidden size={16} />
    </ActionIcon>
  );
}
