import {useState} from 'react';
import type {Option} from '../../../components/Chip';
import {SelectSheet} from '../../../components/form/SelectField';
import type {IconName} from '../../../components/Icon';
import {LinkRow} from '../../../components/SettingsGroup';

interface SelectRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A settings row that shows the selected option and opens the others in a sheet. */
export function SelectRow<Value extends string>({icon, ...sheetProps}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, options, value} = sheetProps;
  const selection = options.find(option => option.value === value);
  return (
    <>
      <LinkRow icon={icon} title={title} hint={selection?.label} onPress={() => setIsOpen(true)} />
      {isOpen && <SelectSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
