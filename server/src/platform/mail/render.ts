import {PALETTES, type Language} from '@seamlane/contract';
import {compact} from 'es-toolkit';
import Handlebars from 'handlebars';
import type {RenderedMail} from './mailer';

/** A mail's content as plain text, already in the reader's `language`. */
export interface Mail {
  to: string;
  language: Language;
  subject: string;
  paragraphs: string[];
  /** A one-time code, displayed large. */
  code?: string;
  action?: {label: string; url: string};
  footer?: string;
}

const renderHtml = Handlebars.compile(`<!doctype html>
<html lang="{{language}}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>{{subject}}</title></head>
<body style="margin:0;padding:16px;background:{{colors.page}};color:{{colors.text}};font:16px/1.5 -apple-system,'Segoe UI','PingFang SC','Microsoft YaHei',sans-serif">
<div style="max-width:520px;margin:0 auto;background:{{colors.card}};border:1px solid {{colors.cardBorder}};border-radius:16px;overflow:hidden">
  <div style="padding:16px 24px;background:{{colors.primary}};color:{{colors.onPrimary}};font-weight:800;letter-spacing:2px">SEAMLANE</div>
  <div style="padding:24px">
    <h1 style="margin:0 0 16px;font-size:20px">{{subject}}</h1>
    {{#each paragraphs}}<p style="margin:0 0 12px;white-space:pre-wrap">{{this}}</p>{{/each}}
    {{#if code}}<p style="margin:20px 0;padding:16px;border-radius:12px;background:{{colors.raised}};font-size:30px;font-weight:800;letter-spacing:6px;text-align:center">{{code}}</p>{{/if}}
    {{#if action}}<p style="margin:20px 0"><a href="{{action.url}}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:{{colors.primary}};color:{{colors.onPrimary}};font-weight:700;text-decoration:none">{{action.label}}</a></p>{{/if}}
    {{#if footer}}<p style="margin:0;color:{{colors.muted}};font-size:13px">{{footer}}</p>{{/if}}
  </div>
</div>
</body>
</html>`);

export function renderMail(mail: Mail): RenderedMail {
  const {to, subject, paragraphs, code, action, footer} = mail;
  return {
    to,
    subject,
    text: compact([...paragraphs, code, action && `${action.label}: ${action.url}`, footer]).join(
      '\n\n',
    ),
    html: renderHtml({...mail, colors: PALETTES.light}),
  };
}
