import {Stack, Tabs} from '@mantine/core';
import type {PropsWithChildren} from 'react';

interface ViewTabsProps extends PropsWithChildren {
  value: string;
  options: {value: string; label: string}[];
  onChange: (value: string | null) => void;
}

/** A row of tabs above `children`, the content of the selected one. */
export function ViewTabs({value, options, onChange, children}: ViewTabsProps) {
  return (
    <Tabs value={value} onChange={onChange}>
      <Tabs.List mb="md">
        {options.map(option => (
          <Tabs.Tab key={option.value} value={option.value} fw={600} px={{base: 'xs', xs: 'md'}}>
            {option.label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={value}>
        <Stack>{children}</Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
