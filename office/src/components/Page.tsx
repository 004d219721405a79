import {Box, Card, Group, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import type {PropsWithChildren, ReactNode} from 'react';

interface PageProps extends PropsWithChildren {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
}

export function Page({title, description, actions, children}: PageProps) {
  useDocumentTitle(`${title} · Seamlane`);
  return (
    <Stack maw={1400} mx="auto">
      <Group justify="space-between" align="flex-start">
        <Box flex="1 1 280px" miw={0}>
          <Title order={1}>{title}</Title>
          {description && (
            <Text component="div" c="dimmed" size="sm" mt={4}>
              {description}
            </Text>
          )}
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}

/** A titled card. */
export function Section({title, description, actions, children}: PageProps) {
  return (
    <Card component="section" aria-label={title}>
      <Stack>
        <Group justify="space-between">
          <Group gap={8} wrap="nowrap">
            <Box w={4} h={16} flex="none" bdrs={2} bg="var(--mantine-color-anchor)" />
            <Title order={2}>{title}</Title>
          </Group>
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
        {description && (
          <Text component="div" c="dimmed" size="sm" mt={-8}>
            {description}
          </Text>
        )}
        {children}
      </Stack>
    </Card>
  );
}
