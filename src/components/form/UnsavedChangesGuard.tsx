import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {usePreventUnload} from '../../hooks/usePreventUnload';
import {DiscardSheet} from '../ConfirmSheet';

/** Asks before the user leaves the screen while `hasChanges` is true. */
export function UnsavedChangesGuard({hasChanges}: {hasChanges: boolean}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  usePreventUnload(hasChanges);

  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
