import {execSync} from 'node:child_process';

/** Global setup: browser tests run the production bundles. */
export default function buildProduct() {
  execSync('npm run build', {stdio: 'pipe', env: {...process.env, NODE_ENV: 'production'}});
}
