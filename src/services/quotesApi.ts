import {quoteRoutes} from '@seamlane/contract/quotes';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

function getChangedTags(_result: unknown, _error: unknown, {params}: {params: {threadId: string}}) {
  return (['Quotes', 'Messages'] as const).map(type => ({type, id: params.threadId}));
}

const quotesApi = api.injectEndpoints({
  endpoints: build => ({
    getPricing: defineQuery(build, quoteRoutes.getPricing, {
      providesTags: (_pricing, _error, {params}) => [{type: 'Quotes', id: params.threadId}],
    }),
    sendQuote: defineMutation(build, quoteRoutes.sendQuote, {invalidatesTags: getChangedTags}),
    replyToPriceRequest: defineMutation(build, quoteRoutes.replyToPriceRequest, {
      invalidatesTags: getChangedTags,
    }),
  }),
});

export const {useGetPricingQuery, useSendQuoteMutation, useReplyToPriceRequestMutation} = quotesApi;
