import type {RouteInput} from '@seamlane/contract';
import {quoteRoutes, type Pricing} from '@seamlane/contract/quotes';
import {api} from './api';
import {createQueryFn} from './callRoute';

function getChangedTags(_result: unknown, _error: unknown, {params}: {params: {threadId: string}}) {
  return (['Quotes', 'Messages'] as const).map(type => ({type, id: params.threadId}));
}

const quotesApi = api.injectEndpoints({
  endpoints: build => ({
    getPricing: build.query<Pricing, RouteInput<typeof quoteRoutes.getPricing>>({
      queryFn: createQueryFn(quoteRoutes.getPricing),
      providesTags: (_pricing, _error, {params}) => [{type: 'Quotes', id: params.threadId}],
    }),
    sendQuote: build.mutation({
      queryFn: createQueryFn(quoteRoutes.sendQuote),
      invalidatesTags: getChangedTags,
    }),
    replyToPriceRequest: build.mutation({
      queryFn: createQueryFn(quoteRoutes.replyToPriceRequest),
      invalidatesTags: getChangedTags,
    }),
  }),
});

export const {useGetPricingQuery, useSendQuoteMutation, useReplyToPriceRequestMutation} = quotesApi;
