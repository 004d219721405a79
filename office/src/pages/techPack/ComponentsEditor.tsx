import {Button, Table} from '@mantine/core';
import {
  COMPONENT_FIELDS,
  MAX_COMPONENTS,
  type ComponentSection,
} from '@seamlane/contract/tech-packs';
import {IconPlus} from '@tabler/icons-react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextareaField} from '../../components/form/fields';
import {Section} from '../../components/Page';
import type {EditorForm} from './editorForm';
import {RemoveRowButton} from './RemoveRowButton';

const NEW_COMPONENT = {name: '', specification: '', colour: '', placement: ''};

export function ComponentsEditor({
  form: {control},
  section,
}: {
  form: EditorForm;
  section: ComponentSection;
}) {
  const {t} = useTranslation(['techPack', 'labels']);
  const {fields: rows, append, remove} = useFieldArray({control, name: section});

  return (
    <Section
      title={t(`labels:techPackSection.${section}`)}
      actions={
        <Button
          variant="light"
          leftSection={<IconPlus aria-hidden size={16} />}
          disabled={rows.length >= MAX_COMPONENTS}
          onClick={() => append(NEW_COMPONENT)}>
          {t(`add.${section}`)}
        </Button>
      }>
      {rows.length > 0 && (
        <Table.ScrollContainer minWidth={600}>
          <Table withRowBorders={false} horizontalSpacing={4} verticalSpacing={4}>
            <Table.Thead>
              <Table.Tr>
                {COMPONENT_FIELDS.map(field => (
                  <Table.Th key={field} w={field === 'specification' ? '36%' : undefined}>
                    {t(`labels:techPackField.${field}`)}
                  </Table.Th>
                ))}
                <Table.Td w={44} />
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {rows.map((row, index) => (
                <Table.Tr key={row.id} style={{verticalAlign: 'top'}}>
                  {COMPONENT_FIELDS.map(field => (
                    <Table.Td key={field}>
                      <TextareaField
                        control={control}
                        name={`${section}.${index}.${field}`}
                        minRows={1}
                        aria-label={t('rowField', {
                          field: t(`labels:techPackField.${field}`),
                          row: index + 1,
                        })}
                      />
                    </Table.Td>
                  ))}
                  <Table.Td>
                    <RemoveRowButton rowIndex={index} onRemove={remove} />
                  </Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        </Table.ScrollContainer>
      )}
    </Section>
  );
}
