import {IMPORT_OUTCOMES, type ImportSummary} from '@seamlane/contract/stock-sheets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Checkbox} from '../../../components/form/Checkbox';
import {Column} from '../../../components/Layout';
import {PagedList} from '../../../components/PagedList';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useSocketEvent} from '../../../hooks/useSocketEvent';
import {
  useApplyStockImportMutation,
  useListStockImportEntriesInfiniteQuery,
} from '../../../services/stockImportApi';
import {CARD_GAP, GUTTER} from '../../../utils/theme';
import {EntryCard} from './EntryCard';
import {ImportProgress} from './ImportProgress';
import {StepActions} from './StepActions';

export interface Preview extends ImportSummary {
  id: string;
}

interface PreviewStepProps {
  importId: string;
  preview: Preview;
  onBack: () => void;
  onApplied: (summary: ImportSummary) => void;
}

function ConflictChoice({
  value,
  onChange,
}: {
  value: boolean;
  onChange: (overwriteConflicts: boolean) => void;
}) {
  const {t} = useTranslation('stockImport');
  return (
    <Column role="radiogroup" aria-label={t('outcome.conflict')} gap={0}>
      <Checkbox
        role="radio"
        label={t('keepRecounts')}
        isChecked={!value}
        onChange={() => onChange(false)}
      />
      <Checkbox
        role="radio"
        label={t('useFile')}
        isChecked={value}
        onChange={() => onChange(true)}
      />
    </Column>
  );
}

export function PreviewStep({
  importId,
  preview: {id: previewId, counts},
  onBack,
  onApplied,
}: PreviewStepProps) {
  const {t} = useTranslation('stockImport');
  const outcomes = IMPORT_OUTCOMES.filter(value => counts[value] > 0);
  const [outcome, setOutcome] = useState(outcomes[0] ?? 'new');
  const [overwriteConflicts, setOverwriteConflicts] = useState(false);
  const [progress, setProgress] = useState(0);
  const entriesQuery = useListStockImportEntriesInfiniteQuery({importId, previewId, outcome});
  const [applyImport, {isLoading, error}] = useApplyStockImportMutation();
  const changeCount = counts.new + counts.changed + (overwriteConflicts ? counts.conflict : 0);
  const hasOnlyFaults = outcomes.every(value => value === 'faulty');
  const applyLabel =
    changeCount > 0 || hasOnlyFaults ? t('apply', {count: changeCount}) : t('applyUnchanged');

  useSocketEvent('stockImport.progressed', event => {
    if (event.importId === importId) {
      setProgress(event.fraction);
    }
  });

  async function submitImport() {
    setProgress(0);
    const {data} = await applyImport({params: {importId}, body: {overwriteConflicts}});
    if (data) {
      onApplied(data);
    }
  }

  return (
    <>
      <ImportProgress currentStep="preview" />
      <ChipGroup role="tablist" style={styles.tabs}>
        {outcomes.map(value => (
          <Chip
            key={value}
            role="tab"
            label={t(`outcome.${value}`)}
            count={counts[value]}
            isSelected={value === outcome}
            onPress={() => setOutcome(value)}
          />
        ))}
      </ChipGroup>
      <Column flex={1} style={styles.list}>
        <PagedList
          key={outcome}
          query={entriesQuery}
          extraData={overwriteConflicts}
          keyExtractor={entry => String(entry.position)}
          renderItem={({item}) => (
            <EntryCard entry={item} overwriteConflicts={overwriteConflicts} />
          )}
          ListHeaderComponent={
            <Column gap={4} style={styles.listHeader}>
              <Text variant="small" tone="muted">
                {t(`outcomeHint.${outcome}`)}
              </Text>
              {outcome === 'conflict' && (
                <ConflictChoice value={overwriteConflicts} onChange={setOverwriteConflicts} />
              )}
            </Column>
          }
        />
      </Column>
      <StepActions
        label={isLoading ? t('applying') : applyLabel}
        error={error}
        isLoading={isLoading}
        disabled={hasOnlyFaults}
        onBack={onBack}
        onContinue={submitImport}>
        {isLoading && <ProgressBar fraction={progress} label={t('applying')} />}
      </StepActions>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: GUTTER, paddingTop: 4},
  list: {overflow: 'hidden'},
  listHeader: {paddingBottom: CARD_GAP},
});
