import AxeBuilder from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs axe on the page, and returns one line for each element with a serious or critical violation. */
export async function listSeriousViolations(page) {
  // Legacy mode skips the blank page that axe otherwise opens for cross-origin frames; there are none.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} (${node.failureSummary})`),
    );
}
