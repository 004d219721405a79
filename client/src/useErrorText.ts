import type {CodedError} from '@seamlane/contract';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isApiFailure} from './failures';

export function useErrorText() {
  const {t} = useTranslation('errors');
  return useMemo(() => {
    const translateError = ({code, values}: CodedError): string => t(code, {...values});
    const describeFailure = (error: unknown) =>
      translateError(isApiFailure(error) ? error : {code: 'internal_error'});
    return {
      translateError,
      /** Returns the user's text for a query's `error` or a rejected `unwrap()`. */
      describeFailure,
    };
  }, [t]);
}
