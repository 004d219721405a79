import {Group, SegmentedControl, Stack, Title} from '@mantine/core';
import {LANGUAGES, type Language} from '@seamlane/contract';
import {applicationRoutes, splitAgreement} from '@seamlane/contract/applications';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteQuery} from '../../api/hooks';
import {Dialog} from '../../components/Dialog';
import {MultilineText} from '../../components/MultilineText';
import {QueryView} from '../../components/QueryView';

interface AgreementModalProps {
  version: number;
  initialLanguage: Language;
  onClose: () => void;
}

export function AgreementModal({version, initialLanguage, onClose}: AgreementModalProps) {
  const {t} = useTranslation(['applications', 'labels']);
  const agreement = useRouteQuery(applicationRoutes.getAgreement, {query: {version}});
  const [language, setLanguage] = useState(initialLanguage);

  return (
    <Dialog size="xl" title={t('agreementVersion', {version})} onClose={onClose}>
      <Stack lang={language}>
        <Group>
          <SegmentedControl
            aria-label={t('textLanguage')}
            value={language}
            data={LANGUAGES.map(value => ({value, label: t(`labels:language.${value}`)}))}
            onChange={setLanguage}
          />
        </Group>
        <QueryView query={agreement}>
          {({text}) =>
            splitAgreement(text[language]).map(({heading, body}, index) => (
              <div key={index}>
                {heading !== null && <Title order={3}>{heading}</Title>}
                <MultilineText>{body}</MultilineText>
              </div>
            ))
          }
        </QueryView>
      </Stack>
    </Dialog>
  );
}
