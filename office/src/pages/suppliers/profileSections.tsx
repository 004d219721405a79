import {Anchor, Badge, Box, Group, Paper, SimpleGrid, Text} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {formatQuantity, formatTime, formatTimestamp, LANGUAGES} from '@seamlane/contract';
import type {Profile, Supplier} from '@seamlane/contract/profiles';
import {uniq} from 'es-toolkit';
import {Children, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FilePreview} from '../../components/FilePreview';
import {LabelledValue} from '../../components/LabelledValue';
import {MultilineText} from '../../components/MultilineText';
import {Section} from '../../components/Page';
import {CertificateBadge} from './CertificateBadge';

/** Renders `children`, or "Not provided" when there are none. */
function OptionalContent({children}: PropsWithChildren) {
  const {t} = useTranslation('suppliers');
  return Children.toArray(children).length > 0 ? (
    children
  ) : (
    <Text size="sm" c="dimmed">
      {t('notProvided')}
    </Text>
  );
}

function ProfileValue({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <LabelledValue label={label}>
      <OptionalContent>{children}</OptionalContent>
    </LabelledValue>
  );
}

export function AboutSection({profile}: {profile: Profile}) {
  const {t} = useTranslation(['labels', 'suppliers']);
  const writtenLanguages = uniq([useLanguage(), ...LANGUAGES]).filter(
    language => profile.description[language] !== '',
  );

  return (
    <Section title={t('suppliers:about')}>
      {writtenLanguages.map((language, index) => (
        <MultilineText key={language} lang={language} c={index > 0 ? 'dimmed' : undefined}>
          {profile.description[language]}
        </MultilineText>
      ))}
      <ProfileValue label={t('profileField.photos')}>
        {profile.photos.map(photo => (
          <FilePreview key={photo.id} file={photo} size={104} />
        ))}
      </ProfileValue>
      <ProfileValue label={t('profileField.categories')}>
        {profile.categories.map(code => (
          <Badge key={code}>{t(`category.${code}`)}</Badge>
        ))}
      </ProfileValue>
      <ProfileValue label={t('profileField.services')}>
        {profile.services.map(code => (
          <Badge key={code} color="neutral">
            {t(`service.${code}`)}
          </Badge>
        ))}
      </ProfileValue>
      <ProfileValue label={t('profileField.qualityLevel')}>
        {profile.qualityLevel && t(`qualityLevel.${profile.qualityLevel}`)}
      </ProfileValue>
    </Section>
  );
}

export function WorkModesSection({profile}: {profile: Profile}) {
  const {t} = useTranslation(['labels', 'suppliers']);
  return (
    <Section title={t('profileField.workModes')}>
      <SimpleGrid cols={{base: 1, sm: 2}} spacing="sm">
        <OptionalContent>
          {profile.workModes.map(({kind, moq, dispatchDays}) => (
            <Paper key={kind} p="md" bg="var(--seamlane-raised)">
              <Text fw={700} mb="xs">
                {t(`workMode.${kind}`)}
              </Text>
              <Group grow>
                <ProfileValue label={t('profileField.moq')}>{formatQuantity(moq)}</ProfileValue>
                <ProfileValue label={t('profileField.dispatchDays')}>
                  {t('suppliers:dayCount', {count: dispatchDays})}
                </ProfileValue>
              </Group>
            </Paper>
          ))}
        </OptionalContent>
      </SimpleGrid>
    </Section>
  );
}

export function CertificatesSection({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation(['suppliers', 'labels']);
  return (
    <Section title={t('labels:profileField.certificates')}>
      <OptionalContent>
        {supplier.profile.certificates.map((certificate, index) => (
          <Group key={index} justify="space-between" gap="xs">
            <Box>
              <Group gap="xs">
                <Text fw={700}>{certificate.name}</Text>
                <CertificateBadge certificate={certificate} timeZone={supplier.timeZone} />
              </Group>
              <Text size="sm" c="dimmed">
                {certificate.expiresOn
                  ? t('expiry', {expiresOn: certificate.expiresOn})
                  : t('noExpiry')}
              </Text>
            </Box>
            <FilePreview file={certificate.file} size={56} />
          </Group>
        ))}
      </OptionalContent>
    </Section>
  );
}

export function ContactSection({supplier: {owner, timeZone, profile}}: {supplier: Supplier}) {
  const {t} = useTranslation(['suppliers', 'labels']);
  const language = useLanguage();
  return (
    <Section title={t('contact')}>
      <ProfileValue label={t('labels:role.owner')}>{owner?.name}</ProfileValue>
      <ProfileValue label={t('email')}>
        {owner && <Anchor href={`mailto:${owner.email}`}>{owner.email}</Anchor>}
      </ProfileValue>
      <ProfileValue label={t('localTime')}>{formatTime(Date.now(), timeZone)}</ProfileValue>
      <ProfileValue label={t('updatedAt')}>
        {profile.updatedAt && formatTimestamp(profile.updatedAt, language)}
      </ProfileValue>
    </Section>
  );
}

export function SitesSection({profile}: {profile: Profile}) {
  const {t} = useTranslation('labels');
  return (
    <Section title={t('profileField.sites')}>
      <OptionalContent>
        {profile.sites.map((site, index) => (
          <Box key={index}>
            <Text fw={700}>{site.name}</Text>
            <Text size="sm" c="dimmed">
              {site.city}
            </Text>
          </Box>
        ))}
      </OptionalContent>
    </Section>
  );
}
