import {Button, Card, Center, Group, Stack, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import {useLanguage} from '@seamlane/client';
import {SET_PASSWORD_HASH} from '@seamlane/contract/staff';
import {IconLanguage} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useLocation, useNavigate} from 'react-router';
import {Mark} from '../../components/Mark';
import {changeLanguage} from '../../i18n';
import {PasswordSignInForm} from './PasswordSignInForm';
import {SetPasswordFlow} from './SetPasswordFlow';

export function SignInPage() {
  const {t} = useTranslation(['auth', 'labels']);
  const {pathname, search, hash} = useLocation();
  const navigate = useNavigate();
  const otherLanguage = useLanguage() === 'en' ? 'zh' : 'en';
  const isSettingPassword = hash === SET_PASSWORD_HASH;
  const replaceHash = (nextHash: string) =>
    void navigate({pathname, search, hash: nextHash}, {replace: true});
  useDocumentTitle(t('title'));

  return (
    <Center component="main" mih="100dvh" p="md" bg="var(--seamlane-page)">
      <Stack align="center" w="100%" maw={420}>
        <Mark size={64} />
        <Title order={1} ta="center">
          {t(isSettingPassword ? 'setPasswordTitle' : 'title')}
        </Title>
        <Card w="100%" p={24} radius={20}>
          {isSettingPassword ? (
            <SetPasswordFlow onComplete={() => replaceHash('')} />
          ) : (
            <PasswordSignInForm />
          )}
        </Card>
        <Group w="100%" justify="space-between">
          <Button
            variant="subtle"
            onClick={() => replaceHash(isSettingPassword ? '' : SET_PASSWORD_HASH)}>
            {t(isSettingPassword ? 'backToSignIn' : 'setOrResetPassword')}
          </Button>
          <Button
            variant="subtle"
            leftSection={<IconLanguage aria-hidden size={16} />}
            onClick={() => changeLanguage(otherLanguage)}>
            {t(`labels:language.${otherLanguage}`)}
          </Button>
        </Group>
      </Stack>
    </Center>
  );
}
