import {hash} from 'node:crypto';
import {PALETTES, type Palette} from '@seamlane/contract';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

export const STYLESHEET = `
:root{color-scheme:light dark;scroll-padding-bottom:96px;${declareColors(PALETTES.light)}}
@media(prefers-color-scheme:dark){:root{${declareColors(PALETTES.dark)}}}
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--text);overflow-wrap:anywhere;
  font:500 1rem/1.45 system-ui,-apple-system,'PingFang SC','Microsoft YaHei',sans-serif}
header{display:flex;align-items:center;justify-content:space-between;padding:4px 4px 4px 16px;
  background:var(--primary);color:var(--onPrimary);font-weight:800;letter-spacing:2px}
header a{padding:12px;color:inherit;font-weight:600;letter-spacing:0}
main{max-width:520px;margin:auto;padding:16px}
main,form,.card{display:grid;gap:12px}
.card{padding:16px;border:1px solid var(--cardBorder);border-radius:20px;background:var(--card)}
.item{display:flex;align-items:center;gap:16px}
.item img{flex:none;border-radius:12px;background:var(--raised);object-fit:cover}
h1{font-size:1.25rem;font-weight:800;line-height:1.25}
h2{font-size:1.125rem;font-weight:800}
.kind{color:var(--primaryText);font-size:.8125rem;font-weight:800;text-transform:uppercase}
.muted{color:var(--muted);font-size:.875rem}
.centered{justify-items:center;text-align:center}
fieldset{min-width:0;padding:0;border:0}
legend{padding:0 0 4px;font-weight:800}
.sizes{display:grid;grid-template-columns:repeat(auto-fit,minmax(3.25rem,1fr));gap:6px;text-align:center}
.sizes input,.sizes p b{font-size:1rem}
.wide .sizes{grid-template-columns:1fr 1fr}
.single .sizes{grid-template-columns:1fr}
label,.sizes p{color:var(--muted);font-size:.875rem;font-weight:700}
input,.sizes b{display:block;width:100%;min-height:52px;padding:12px 0;border-radius:12px;
  color:var(--text);font:inherit;font-size:1.125rem;text-align:center}
input{border:1px solid var(--inputBorder);background:var(--card)}
input[aria-invalid]{border:2px solid var(--danger)}
.sizes b{background:var(--raised)}
.error{color:var(--danger);font-weight:700}
.card.error{border-color:var(--danger)}
.pair{position:sticky;bottom:0;display:grid;grid-template-columns:1fr 1fr;gap:12px;
  margin:-12px 0;padding:12px 0;background:var(--page)}
button,summary{width:100%;min-height:56px;padding:14px 8px;border:2px solid transparent;border-radius:12px;
  background:var(--primary);color:var(--onPrimary);font:inherit;font-size:1.125rem;font-weight:800;
  text-align:center;list-style:none;cursor:pointer}
button:active,summary:active{opacity:.7}
.same{background:var(--success);color:var(--page)}
summary{border-color:var(--danger);background:none;color:var(--danger)}
summary::-webkit-details-marker{display:none}
details button{margin-top:8px;background:var(--danger);color:var(--page)}
.outcome{padding:40px 24px}
.outcome svg{width:72px;padding:16px;border-radius:50%;background:var(--raised);fill:none;
  stroke:var(--warning);stroke-width:2.5;stroke-linecap:round;stroke-linejoin:round}
.outcome .done{stroke:var(--success)}
`;

/** The content-policy source that permits exactly `STYLESHEET` as an inline style. */
export const STYLESHEET_SOURCE = `'sha256-${hash('sha256', STYLESHEET, 'base64')}'`;
