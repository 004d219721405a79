import {zodResolver} from '@hookform/resolvers/zod';
import {describeIssue} from '@seamlane/contract';
import {useRef} from 'react';
import {useForm, type DefaultValues, type FieldPath, type FieldValues} from 'react-hook-form';
import type * as z from 'zod';
import {isAbortError, isApiFailure} from './failures';
import {useErrorText} from './useErrorText';

/** A react-hook-form form that a contract schema validates, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const {translateError, describeFailure} = useErrorText();
  const isSubmitting = useRef(false);
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {error: issue => translateError(describeIssue(issue))}),
  });

  function showServerErrors(error: unknown) {
    form.setError('root', {message: describeFailure(error)});
    if (!isApiFailure(error)) {
      throw error;
    }
    for (const field of error.fields ?? []) {
      form.setError(field.path as FieldPath<Input>, {message: translateError(field)});
    }
  }

  /** Returns a press handler that ignores a double tap and shows a rejection of `save` in the form. */
  function createSubmitHandler(save: (values: Output) => unknown) {
    return async () => {
      if (isSubmitting.current) {
        return;
      }
      isSubmitting.current = true;
      try {
        await form.handleSubmit(save)();
      } catch (error) {
        if (!isAbortError(error)) {
          showServerErrors(error);
        }
      } finally {
        isSubmitting.current = false;
      }
    };
  }

  return {...form, createSubmitHandler};
}

export type SchemaForm<Input extends FieldValues, Output> = ReturnType<
  typeof useSchemaForm<Input, Output>
>;
