import {useLanguage, useSchemaForm} from '@seamlane/client';
import {
  profileFieldsSchema,
  type Profile,
  type ProfileFields,
  type ProfileFieldsInput,
} from '@seamlane/contract/profiles';
import type {Language} from '@seamlane/contract';
import {isEqual, omit, pickBy} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import type {Control} from 'react-hook-form';
import {useUpdateProfileMutation} from '../../services/profileApi';

export type ProfileControl = Control<ProfileFieldsInput, unknown, ProfileFields>;

function buildFormValues(profile: Profile, defaultLanguage: Language): ProfileFields {
  return {
    ...omit(profile, ['types', 'country', 'updatedAt']),
    language: profile.language ?? defaultLanguage,
  };
}

/** The editor's form. It saves only the edited fields, so it keeps what another device changed meanwhile. */
export function useProfileForm(profile: Profile) {
  const language = useLanguage();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm(profileFieldsSchema, buildFormValues(profile, language));
  const {defaultValues, isDirty, isSubmitting, errors} = form.formState;

  // The editor opens on the cached profile, and the fetched one can differ.
  const resetUneditedForm = useEffectEvent((latestProfile: Profile) => {
    if (!isDirty) {
      form.reset(buildFormValues(latestProfile, language));
    }
  });
  useEffect(() => resetUneditedForm(profile), [profile]);

  function createSaveHandler(onSaved: () => void) {
    return form.createSubmitHandler(async values => {
      const changes = pickBy(values, (value, name) => !isEqual(value, defaultValues?.[name]));
      const savedProfile = await updateProfile({body: changes}).unwrap();
      form.reset(buildFormValues(savedProfile, language));
      onSaved();
    });
  }

  return {
    control: form.control,
    isDirty,
    isSubmitting,
    hasOnlyFieldErrors: !errors.root && Object.keys(errors).length > 0,
    createSaveHandler,
  };
}
