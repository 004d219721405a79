import {Stack} from '@mantine/core';
import {COMPONENT_SECTIONS} from '@seamlane/contract/tech-packs';
import {useTranslation} from 'react-i18next';
import {TextareaField} from '../../components/form/fields';
import {Section} from '../../components/Page';
import {ArtworkEditor} from './ArtworkEditor';
import {ComponentsEditor} from './ComponentsEditor';
import type {EditorForm} from './editorForm';
import {LogosEditor} from './LogosEditor';
import {MeasurementsEditor} from './measurements/MeasurementsEditor';

function TextEditor({form, section}: {form: EditorForm; section: 'fit' | 'construction'}) {
  const {t} = useTranslation(['techPack', 'labels']);
  const title = t(`labels:techPackSection.${section}`);
  return (
    <Section title={title}>
      <TextareaField
        control={form.control}
        name={section}
        minRows={2}
        aria-label={title}
        placeholder={t(`${section}Placeholder`)}
      />
    </Section>
  );
}

export function EditorSections({form}: {form: EditorForm}) {
  return (
    <Stack>
      <TextEditor form={form} section="fit" />
      <MeasurementsEditor form={form} />
      {COMPONENT_SECTIONS.map(section => (
        <ComponentsEditor key={section} form={form} section={section} />
      ))}
      <TextEditor form={form} section="construction" />
      <LogosEditor form={form} />
      <ArtworkEditor form={form} />
    </Stack>
  );
}
