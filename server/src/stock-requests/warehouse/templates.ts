import type {Language} from '@seamlane/contract';
import Handlebars from 'handlebars';
import {STYLESHEET} from './styles';
import {translatePageText, type PageTextKey} from './texts';

const handlebars = Handlebars.create();

handlebars.registerHelper('t', (key: PageTextKey, options: {data: {root: {language: Language}}}) =>
  translatePageText(options.data.root.language, key),
);

handlebars.registerPartial(
  'layout',
  `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>{{title}} · Seamlane</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header>SEAMLANE <a href="?lang={{otherLanguage.code}}" lang="{{otherLanguage.code}}">{{otherLanguage.name}}</a></header>
<main>{{> @partial-block}}</main>
</body>
</html>`,
);

handlebars.registerPartial(
  'item',
  `<section class="card item">
{{#if photoPath}}<img src="{{photoPath}}" alt="" width="104" height="104">{{/if}}
<div>
<p class="kind">{{title}}</p>
<h1>{{t "styleNumber"}} {{item.styleNumber}}</h1>
<p>{{item.name}}</p>
<p class="muted">{{businessName}}</p>
<p class="muted">{{total}}</p>
</div>
</section>
{{#if error}}<p class="card error" role="alert">{{error}}</p>{{/if}}`,
);

/** The disabled first button stops the keyboard's Enter key from sending a half-typed answer. */
export const renderCheckTemplate = handlebars.compile(`{{#> layout}}
{{> item}}
<form method="post" action="?lang={{language}}">
<button disabled hidden></button>
<section class="card {{gridClass}}">
<div><h2>{{t "checkPrompt"}}</h2><p class="muted">{{t "checkHint"}}</p></div>
{{#each groups}}
<fieldset>{{#if colour}}<legend>{{colour}}</legend>{{/if}}<div class="sizes">
{{#each fields}}
<label>{{label}}<input name="{{name}}" value="{{value}}" inputmode="numeric"{{#if error}} aria-invalid="true"{{/if}}></label>
{{/each}}
</div>{{#each errors}}<p class="error">{{this}}</p>{{/each}}</fieldset>
{{/each}}
</section>
<div class="pair">
<button name="answer" value="same" class="same">{{t "same"}}</button>
<button name="answer" value="changed">{{t "changed"}}</button>
</div>
<details><summary>{{t "out"}}</summary><button name="answer" value="out">{{t "confirmOut"}}</button></details>
<p class="muted centered">{{t "footer"}}</p>
</form>
{{/layout}}`);

export const renderHoldTemplate = handlebars.compile(`{{#> layout}}
{{> item}}
<form method="post" action="?lang={{language}}" novalidate>
<section class="card {{gridClass}}">
<h2>{{t "holdPrompt"}}</h2>
{{#each groups}}
<fieldset>{{#if colour}}<legend>{{colour}}</legend>{{/if}}<div class="sizes">
{{#each fields}}<p>{{label}} <b>{{value}}</b></p>{{/each}}
</div></fieldset>
{{/each}}
<label>{{t "holdUntil"}}<input type="date" name="holdUntil" value="{{holdUntil}}" min="{{today}}"{{#if holdUntilError}} aria-invalid="true"{{/if}}></label>
{{#if holdUntilError}}<p class="error">{{holdUntilError}}</p>{{/if}}
</section>
<button name="answer" value="accept">{{t "accept"}}</button>
<details><summary>{{t "decline"}}</summary><button name="answer" value="decline">{{t "confirmDecline"}}</button></details>
<p class="muted centered">{{t "footer"}}</p>
</form>
{{/layout}}`);

export const renderOutcomeTemplate = handlebars.compile(`{{#> layout}}
<section class="card centered outcome">
{{#if isAnswered}}
<svg class="done" viewBox="0 0 24 24" aria-hidden="true"><path d="M5 13l4.5 4.5L19 7"/></svg>
{{else}}
<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 5v9m0 5v.01"/></svg>
{{/if}}
<h1>{{title}}</h1>
<p class="muted">{{message}}</p>
</section>
{{/layout}}`);
