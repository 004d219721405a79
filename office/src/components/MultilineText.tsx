import {Text, type TextProps} from '@mantine/core';

/** Text that a user wrote, with its line breaks. */
export function MultilineText(props: TextProps & {lang?: string; children: string}) {
  return <Text size="sm" style={{whiteSpace: 'pre-wrap'}} {...props} />;
}
