import {Box, Card, Group, Kbd, NavLink, Stack, Text} from '@mantine/core';
import {formatQuantity} from '@seamlane/contract';
import {
  ATTENTION_KINDS,
  type AttentionKind,
  type AttentionPage,
} from '@seamlane/contract/attention';
import {IconInbox} from '@tabler/icons-react';
import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {SelectFilter} from '../../components/list/filters';
import {KIND_APPEARANCES} from './kinds';

interface KindFilterProps {
  counts: AttentionPage['counts'];
  selectedKind?: AttentionKind | null;
  onSelect: (kind: AttentionKind | null) => void;
}

export function KindFilter({counts, selectedKind = null, onSelect}: KindFilterProps) {
  const {t} = useTranslation('attention');
  const visibleKinds = ATTENTION_KINDS.filter(kind => kind in counts || kind === selectedKind);
  const options = [
    {kind: null, count: sum(Object.values(counts)), Icon: IconInbox, color: 'primary'},
    ...visibleKinds.map(kind => ({kind, count: counts[kind] ?? 0, ...KIND_APPEARANCES[kind]})),
  ];

  return (
    <>
      <Box hiddenFrom="lg">
        <SelectFilter
          name="kind"
          label={t('filters')}
          defaultLabel={t('all')}
          options={visibleKinds.map(kind => ({
            value: kind,
            label: `${t(`kind.${kind}`)} · ${counts[kind] ?? 0}`,
          }))}
        />
      </Box>
      <Stack
        visibleFrom="lg"
        gap="sm"
        pos="sticky"
        top="calc(var(--app-shell-header-offset) + 16px)">
        <Card role="group" aria-label={t('filters')} padding={8}>
          {options.map(({kind, count, Icon, color}) => (
            <NavLink
              key={kind}
              component="button"
              active={kind === selectedKind}
              aria-pressed={kind === selectedKind}
              label={kind ? t(`kind.${kind}`) : t('all')}
              leftSection={
                <Icon aria-hidden size={18} color={`var(--mantine-color-${color}-text)`} />
              }
              rightSection={
                <Text span size="sm" fw={700}>
                  {formatQuantity(count)}
                </Text>
              }
              fw={500}
              bdrs="md"
              onClick={() => onSelect(kind)}
            />
          ))}
        </Card>
        <Group gap={6} px="sm">
          <Kbd>J</Kbd>
          <Kbd>K</Kbd>
          <Text size="xs" c="dimmed">
            {t('keyboardHint')}
          </Text>
        </Group>
      </Stack>
    </>
  );
}
