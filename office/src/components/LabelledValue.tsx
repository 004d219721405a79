import {Group, Text} from '@mantine/core';
import type {PropsWithChildren} from 'react';

export function LabelledValue({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Text component="dl">
      <Text component="dt" size="xs" c="dimmed" mb={2}>
        {label}
      </Text>
      <Group component="dd" gap={6} m={0} fz="sm" fw={600}>
        {children}
      </Group>
    </Text>
  );
}
