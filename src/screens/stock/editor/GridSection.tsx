import {compareSizes} from '@seamlane/contract';
import {isSameLabel} from '@seamlane/contract/stock';
import {uniqWith} from 'es-toolkit';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {QuantityFields} from '../components/QuantityFields';
import {AxisField} from './AxisField';
import {createAxisEntry, listGridCells, type Axes, type AxisEntry, type ItemForm} from './itemForm';

interface Removal {
  axis: keyof Axes;
  entry: AxisEntry;
}

/** The first label of an axis takes over its unlabelled entry, and with it the typed quantities. */
function appendLabels(entries: AxisEntry[], labels: string[]): AxisEntry[] {
  const [firstEntry] = entries;
  const [firstLabel = '', ...otherLabels] = labels;
  const appended =
    entries.length === 1 && firstEntry?.label === ''
      ? [{...firstEntry, label: firstLabel}, ...otherLabels.map(createAxisEntry)]
      : [...entries, ...labels.map(createAxisEntry)];
  return uniqWith(appended, (left, right) => isSameLabel(left.label, right.label));
}

/** The editor's colours, sizes and quantities. */
export function GridSection({form}: {form: ItemForm}) {
  const {t} = useTranslation(['stock', 'common']);
  const [colours, sizes] = useWatch({control: form.control, name: ['colours', 'sizes']});
  const axes = {
    colours,
    sizes: [...sizes].sort((left, right) => compareSizes(left.label, right.label)),
  };
  const [pendingRemoval, setPendingRemoval] = useState<Removal | null>(null);
  const listRemovedCells = ({axis, entry}: Removal) => listGridCells({...axes, [axis]: [entry]});

  function removeEntry(removal: Removal) {
    const remaining = axes[removal.axis].filter(entry => entry.id !== removal.entry.id);
    // A hidden cell with invalid text would block saving.
    listRemovedCells(removal).forEach(cell => form.setValue(cell.name, ''));
    form.setValue(removal.axis, remaining.length > 0 ? remaining : [createAxisEntry('')], {
      shouldDirty: true,
    });
  }

  function renameEntry(axis: keyof Axes, renamedEntry: AxisEntry) {
    const entries = axes[axis].map(entry => (entry.id === renamedEntry.id ? renamedEntry : entry));
    form.setValue(axis, entries, {shouldDirty: true});
  }

  function requestRemoval(removal: Removal) {
    if (listRemovedCells(removal).some(cell => form.getValues(cell.name))) {
      setPendingRemoval(removal);
    } else {
      removeEntry(removal);
    }
  }

  return (
    <>
      <SectionTitle title={t('quantities')} />
      {(['colours', 'sizes'] as const).map(axis => (
        <AxisField
          key={axis}
          axis={axis}
          entries={axes[axis]}
          onAdd={labels =>
            form.setValue(axis, appendLabels(axes[axis], labels), {shouldDirty: true})
          }
          onRename={entry => renameEntry(axis, entry)}
          onRemove={entry => requestRemoval({axis, entry})}
        />
      ))}
      <Card>
        <QuantityFields control={form.control} cells={listGridCells(axes)} />
        <Text variant="small" tone="muted">
          {t('gridHint')}
        </Text>
      </Card>
      {pendingRemoval && (
        <ConfirmSheet
          worksOffline
          title={t('removeLabel', {label: pendingRemoval.entry.label})}
          message={t('removeLabelMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => removeEntry(pendingRemoval)}
          onClose={() => setPendingRemoval(null)}
        />
      )}
    </>
  );
}
