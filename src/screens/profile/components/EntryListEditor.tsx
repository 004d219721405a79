import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../../components/Button';
import {Column, Row} from '../../../components/Layout';
import type {EntryRowProps} from './rows';

export interface EntrySheetProps<Entry> {
  /** Omitted for a new entry. */
  initialEntry?: Partial<Entry>;
  onSubmit: (entry: Entry) => void;
  onClose: () => void;
}

interface EntryListEditorProps<Entry> {
  entries: Entry[];
  onChange: (entries: Entry[]) => void;
  maxCount: number;
  addLabel: string;
  EntryRow: ComponentType<EntryRowProps<Entry>>;
  EntrySheet: ComponentType<EntrySheetProps<Entry>>;
}

/** A list whose entries are added and edited in a sheet. */
export function EntryListEditor<Entry extends {name: string}>({
  entries,
  onChange,
  maxCount,
  addLabel,
  EntryRow,
  EntrySheet,
}: EntryListEditorProps<Entry>) {
  const {t} = useTranslation('profile');
  // An index of `entries.length` is a new entry.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  return (
    <Column gap={8}>
      {entries.map((entry, index) => (
        <Row key={index} gap={2}>
          <Column flex={1}>
            <EntryRow entry={entry} onPress={() => setEditedIndex(index)} />
          </Column>
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('removeEntry', {name: entry.name})}
            onPress={() => onChange(entries.filter(other => other !== entry))}
          />
        </Row>
      ))}
      {entries.length < maxCount && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={addLabel}
          onPress={() => setEditedIndex(entries.length)}
        />
      )}
      {editedIndex !== null && (
        <EntrySheet
          initialEntry={entries[editedIndex]}
          onSubmit={entry =>
            onChange([...entries.slice(0, editedIndex), entry, ...entries.slice(editedIndex + 1)])
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}
