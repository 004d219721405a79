import {LANGUAGES, languageSchema, resolveLanguage, type Language} from '@seamlane/contract';
import express, {Router, type ErrorRequestHandler, type Request, type Response} from 'express';
import helmet from 'helmet';
import {readFileVariant} from '../../files/service';
import type {Context} from '../../platform/context';
import {ApiError, reportFailure, requireFound} from '../../platform/errors';
import {sendDownload} from '../../platform/http/download';
import {parseAnswerForm, parseFormFields} from './form';
import {answerThroughLink, requireLinkedRequest, WAREHOUSE_PATH} from './linkService';
import {renderFormPage, renderOutcomePage, type Outcome, type Refusal} from './render';
import {STYLESHEET_SOURCE} from './styles';

type LinkRequest = Request<{token: string}>;

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: STYLESHEET_SOURCE,
      imgSrc: "'self'",
      formAction: "'self'",
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  },
  referrerPolicy: {policy: 'no-referrer'},
});

function getPageLanguage(request: Request): Language {
  const chosenLanguage = languageSchema.safeParse(request.query.lang).data;
  return chosenLanguage ?? resolveLanguage(request.acceptsLanguages(...LANGUAGES) || undefined);
}

function sendOutcome(response: Response, status: number, outcome: Outcome) {
  response.status(status).send(renderOutcomePage(getPageLanguage(response.req), outcome));
}

/** Sends the link's current state: its form while the request is open, and "Already answered" after. */
async function sendLinkPage(
  context: Context,
  httpRequest: LinkRequest,
  response: Response,
  refusal?: Refusal,
) {
  const {token} = httpRequest.params;
  const request = await requireLinkedRequest(context, token);
  if (request.state !== 'open') {
    sendOutcome(response, refusal ? 409 : 200, 'answered');
    return;
  }
  const html = renderFormPage({
    request,
    refusal,
    language: getPageLanguage(httpRequest),
    photoPath: `${WAREHOUSE_PATH}/${token}/photo`,
    now: context.clock.now(),
  });
  response.status(refusal ? 422 : 200).send(html);
}

async function receiveAnswer(context: Context, httpRequest: LinkRequest, response: Response) {
  const {token} = httpRequest.params;
  const request = await requireLinkedRequest(context, token);
  const fields = parseFormFields(httpRequest.body);
  try {
    await answerThroughLink(context, token, parseAnswerForm(request, fields));
    sendOutcome(response, 200, 'thanks');
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await sendLinkPage(context, httpRequest, response, {fields, error});
  }
}

async function sendPhoto(context: Context, token: string, response: Response) {
  const {item} = await requireLinkedRequest(context, token);
  const content = await readFileVariant(context, requireFound(item.photo), 'thumbnail');
  await sendDownload(response, {fileName: 'photo.webp', mediaType: 'image/webp', content});
}

function createErrorHandler({logger}: Context): ErrorRequestHandler {
  return (error: Error & {status?: number}, request, response, _next) => {
    if (error instanceof ApiError) {
      sendOutcome(response, 410, 'expired');
    } else if (error.status !== undefined && error.status < 500) {
      // Express and its body parser mark a client's mistake with a 4xx `status`.
      sendOutcome(response, error.status, 'failed');
    } else {
      // The log names the route's pattern, because the URL holds the token.
      reportFailure(logger, error, {operation: `${request.method} ${WAREHOUSE_PATH}/:token`});
      if (!response.headersSent) {
        sendOutcome(response, 500, 'failed');
      }
    }
  };
}

/** Serves the page on which a warehouse answers one request, without an account or JavaScript. */
export function createWarehouseRouter(context: Context): Router {
  const router = Router()
    .use(setSecurityHeaders, (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .get('/:token', (request, response) => sendLinkPage(context, request, response))
    .get('/:token/photo', (request, response) => sendPhoto(context, request.params.token, response))
    .post('/:token', express.urlencoded({limit: '32kb'}), (request, response) =>
      receiveAnswer(context, request, response),
    )
    .use((_request, response) => sendOutcome(response, 410, 'expired'))
    .use(createErrorHandler(context));
  return Router().use(WAREHOUSE_PATH, router);
}
