import {Stack, Text} from '@mantine/core';
import type {Icon} from '@tabler/icons-react';
import type {PropsWithChildren} from 'react';

/** `children` is the suggested action. */
export function EmptyState({
  icon: EmptyIcon,
  message,
  children,
}: PropsWithChildren<{icon: Icon; message: string}>) {
  return (
    <Stack align="center" gap="sm" px="md" py={40}>
      <EmptyIcon aria-hidden size={48} stroke={1.3} color="var(--mantine-color-placeholder)" />
      <Text c="dimmed" ta="center">
        {message}
      </Text>
      {children}
    </Stack>
  );
}
