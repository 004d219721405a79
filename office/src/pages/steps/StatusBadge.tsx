import {Badge} from '@mantine/core';
import type {StatusLabel} from '@seamlane/client/steps';

export function StatusBadge({label, tone}: StatusLabel) {
  return <Badge color={tone}>{label}</Badge>;
}
