import type {ApplicationForm, ApplicationInput} from '@seamlane/contract/applications';
import {useDraft} from '../../hooks/useDraft';

/** The acceptance of the agreement is never saved, because its text can change in between. */
export type ApplicationDraft = Pick<
  ApplicationInput,
  'types' | 'name' | 'country' | 'city' | 'contactRole' | 'signerName'
> & {stepIndex: number};

/** The wizard's saved progress, which starts from the answers of a rejected submission if there is one. */
export function useApplicationDraft(submitted: ApplicationForm['submitted']) {
  const storedDraft = useDraft<ApplicationDraft>('application');
  const initialDraft: ApplicationDraft = {
    stepIndex: 0,
    types: [],
    name: '',
    country: '',
    city: '',
    signerName: '',
    ...submitted,
    contactRole: submitted?.contactRole ?? 'proprietor',
  };
  const readDraft = () => storedDraft.read() ?? initialDraft;

  return {
    readDraft,
    updateDraft: (changes: Partial<ApplicationDraft>) =>
      storedDraft.save({...readDraft(), ...changes}),
    clearDraft: storedDraft.clear,
  };
}
