import type {RequestHandler} from 'express';
import Handlebars from 'handlebars';
import type {CaughtMail} from './support/mailCatcher';

const renderPage = Handlebars.compile(`<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Seamlane dev mail</title>
<body style="font:15px system-ui;max-width:720px;margin:24px auto">
<h1>Caught mail</h1>
{{#each messages}}
  <details {{#if @first}}open{{/if}} style="margin:12px 0">
    <summary><b>{{subject}}</b> to {{to}}, {{time}}</summary>
    <iframe title="{{subject}}" srcdoc="<base target=_blank>{{html}}" style="width:100%;height:440px;border:0"></iframe>
  </details>
{{else}}
  <p>No mail has been sent. Reload this page to check again.</p>
{{/each}}`);

export function serveMailPage(messages: CaughtMail[]): RequestHandler {
  return (_request, response) => {
    const newestFirst = messages
      .toReversed()
      .map(mail => ({...mail, time: mail.receivedAt.toLocaleTimeString()}));
    response.send(renderPage({messages: newestFirst}));
  };
}
