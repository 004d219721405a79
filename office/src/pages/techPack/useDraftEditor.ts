import {isApiFailure, useSchemaForm} from '@seamlane/client';
import {
  techPackRoutes,
  type TechPackContent,
  type TechPackDraft,
} from '@seamlane/contract/tech-packs';
import {useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {callRoute} from '../../api/callRoute';
import {useRouteMutation} from '../../api/hooks';
import {buildEditorValues, editorSchema, type EditorForm} from './editorForm';
import type {ConcurrentEdits} from './merge';

export interface DraftConflict {
  edits: ConcurrentEdits;
  theirDraft: TechPackDraft;
}

/** Holds the editor's form. It follows `serverDraft` only while nothing is typed. */
export function useDraftEditor(orderId: string, serverDraft: TechPackDraft) {
  const params = {orderId};
  const [baseDraft, setBaseDraft] = useState(serverDraft);
  const [initialValues] = useState(() => buildEditorValues(serverDraft.content));
  const [conflict, setConflict] = useState<DraftConflict | null>(null);
  const form: EditorForm = useSchemaForm(editorSchema, initialValues);
  const {isDirty} = useFormState({control: form.control});
  const saveMutation = useRouteMutation(techPackRoutes.saveTechPackDraft);
  const isOutdated = serverDraft.revision > baseDraft.revision && !saveMutation.isPending;
  const {reset} = form;

  useEffect(() => {
    if (isOutdated && !isDirty) {
      setBaseDraft(serverDraft);
      reset(buildEditorValues(serverDraft.content));
    }
  }, [isOutdated, isDirty, serverDraft, reset]);

  /** Saves `content` as an edit of `base`. When someone else saved first, it sets `conflict` and returns false. */
  async function saveContent(content: TechPackContent, base = baseDraft): Promise<boolean> {
    try {
      const savedDraft = await saveMutation.mutateAsync({
        params,
        body: {revision: base.revision, content},
      });
      setBaseDraft(savedDraft);
      reset(buildEditorValues(savedDraft.content));
      return true;
    } catch (error) {
      if (!isApiFailure(error) || error.code !== 'tech_pack_conflict') {
        throw error;
      }
      const theirDraft = await callRoute(techPackRoutes.getTechPackDraft, {params});
      setConflict({
        theirDraft,
        edits: {base: base.content, mine: content, theirs: theirDraft.content},
      });
      return false;
    }
  }

  return {
    form,
    baseDraft,
    isDirty,
    isSaving: saveMutation.isPending,
    isOutdated,
    conflict,
    saveContent,
    /** A newer conflict, from saving the merged content, stays open. */
    dismissConflict: () => setConflict(current => (current === conflict ? null : current)),
    discardChanges: () => reset(),
    replaceContent: (content: TechPackContent) =>
      reset(buildEditorValues(content), {keepDefaultValues: true}),
  };
}
