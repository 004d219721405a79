import {Text} from '@mantine/core';
import type {PropsWithChildren, ReactNode} from 'react';

/** A cell's value, of two lines at most, above a smaller `detail`. */
export function CellText({detail, children}: PropsWithChildren<{detail?: ReactNode}>) {
  return (
    <>
      <Text size="sm" lineClamp={2}>
        {children}
      </Text>
      <Text size="xs" c="dimmed" lineClamp={2}>
        {detail}
      </Text>
    </>
  );
}
