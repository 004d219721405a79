import {
  sharedTexts,
  type ErrorCode,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@seamlane/contract';

/** An `ApiClient` that answers each route as the test says. It holds none of the server's rules. */
export function createInMemoryApi() {
  const responders = new Map<Route, (input, options) => unknown>();
  const gates = new Map<Route, Promise<void>>();
  const calls = [];

  return {
    async request(route, input, options) {
      calls.push({route, input});
      await gates.get(route);
      return responders.get(route)?.(input, options) ?? {error: {status: 404, code: 'not_found'}};
    },

    /** Answers with `response`, or with its result when it is a function. It must match the contract. */
    respondWith<R extends Route>(
      route: R,
      response?: RouteOutput<R> | ((input: RouteInput<R>) => RouteOutput<R>),
    ) {
      responders.set(route, (input, options) => {
        const data = typeof response === 'function' ? response(input, options) : response;
        return {data: route.response?.parse(data) ?? ''};
      });
    },

    /** Answers with the error `code`. `server_unreachable` stands for a network failure. */
    failWith(route: Route, code: ErrorCode, details = {}) {
      responders.set(route, () => ({
        error: {status: sharedTexts.errors[code].status, code, ...details},
      }));
    },

    /** Delays the route's responses until the returned function is called. */
    delayResponses(route: Route) {
      let releaseResponses;
      gates.set(route, new Promise(resolve => (releaseResponses = resolve)));
      return releaseResponses;
    },

    listInputs: (route: Route) =>
      calls.filter(call => call.route === route).map(call => call.input),
  };
}
