import {TextInput} from '@mantine/core';
import {useDebouncedCallback} from '@mantine/hooks';
import {allowBlank, quantitySchema} from '@seamlane/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CategoryFilter, FILTER_FLEX, FilterBar} from '../../components/list/filters';
import {SupplierFilter} from '../../components/list/SupplierFilter';
import {useListParams} from '../../components/list/useListParams';
import {SEARCH_DEBOUNCE_MS} from '../../components/SearchInput';

const minAvailableSchema = allowBlank(quantitySchema);

function MinAvailableFilter() {
  const {t} = useTranslation(['stock', 'errors']);
  const {params, updateParams} = useListParams();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? params.minAvailable ?? '';
  const applyText = useDebouncedCallback((newText: string) => {
    const quantity = minAvailableSchema.safeParse(newText).data;
    updateParams({minAvailable: quantity ? String(quantity) : null});
  }, SEARCH_DEBOUNCE_MS);
  return (
    <TextInput
      flex={FILTER_FLEX}
      inputMode="numeric"
      aria-label={t('minAvailable')}
      placeholder={t('minAvailable')}
      value={text}
      error={!minAvailableSchema.safeParse(text).success && t('errors:invalid_integer')}
      onChange={event => {
        setTypedText(event.target.value);
        applyText(event.target.value);
      }}
      onBlur={() => {
        applyText.flush();
        setTypedText(null);
      }}
    />
  );
}

export function StockFilters({isFiltered}: {isFiltered: boolean}) {
  const {t} = useTranslation('stock');
  return (
    <FilterBar searchPlaceholder={t('searchPlaceholder')} isFiltered={isFiltered}>
      <CategoryFilter />
      <SupplierFilter />
      <MinAvailableFilter />
    </FilterBar>
  );
}
