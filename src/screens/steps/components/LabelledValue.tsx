import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';

/** A labelled value that can be selected and copied. */
export function LabelledValue({label, value}: {label: string; value: string}) {
  return (
    <Column gap={0}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable variant="smallStrong">
        {value}
      </Text>
    </Column>
  );
}
