import {useLanguage, useSchemaForm} from '@seamlane/client';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {useCreateStockItemMutation} from '../../services/stockApi';
import {Screen} from '../layout/Screen';
import {ItemEditor} from './editor/ItemEditor';
import {buildFormValues, itemFormSchema} from './editor/itemForm';

export function NewStockItemScreen() {
  const {t} = useTranslation('stock');
  const openScreen = useOpenScreen();
  const currency = useLanguage() === 'zh' ? 'CNY' : 'USD';
  const [initialValues] = useState(() => ({...buildFormValues(), currency}));
  const form = useSchemaForm(itemFormSchema, initialValues);
  const [createItem] = useCreateStockItemMutation();
  return (
    <Screen title={t('newItem')}>
      <ItemEditor
        form={form}
        onSave={body => createItem({body}).unwrap()}
        onSaved={() => openScreen('Stock')}
      />
    </Screen>
  );
}
