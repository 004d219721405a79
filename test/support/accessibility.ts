import axe from 'axe-core';
import {hasPendingRequests} from './pageTraffic';
import {waitUntil} from './waitUntil';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs in the page. An animation is either in `getAnimations` or rewrites a style on each frame. */
async function isAnimating() {
  const {document, requestAnimationFrame} = globalThis;
  const initialHtml = document.body.innerHTML;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  return (
    document.body.innerHTML !== initialHtml ||
    document.getAnimations().some(animation => animation.playState === 'running')
  );
}

/** Runs axe on the page, and returns one line for each element with a serious or critical violation. */
export async function listSeriousViolations(page) {
  // The script is over a megabyte, so each document evaluates it only once.
  if (await page.evaluate(() => globalThis.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  // Text has less contrast while it fades in.
  await waitUntil(async () => !(await page.evaluate(isAnimating)) && !hasPendingRequests(page));
  const violations = await page.evaluate(async () => {
    const results = await globalThis.axe.run({resultTypes: ['violations']});
    return results.violations;
  });
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} (${node.failureSummary})`),
    );
}
