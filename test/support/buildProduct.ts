import {execSync} from 'node:child_process';

/** Global setup: browser and fault tests run the production bundles, which `npm test` builds once. */
export default function buildProduct() {
  if (!process.env.TEST_REUSE_BUILD) {
    execSync('npm run build', {stdio: 'pipe', env: {...process.env, NODE_ENV: 'production'}});
  }
}
