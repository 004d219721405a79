import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

export default defineConfig({
  plugins: [rnw()],
  optimizeDeps: {entries: ['index.html']},
  server: {watch: {ignored: ['**/{android,ios,dist,.data,office,test-results}/**']}},
  // Reanimated's `worklet` directives have no effect in a browser.
  build: {outDir: 'dist/app', rolldownOptions: {checks: {moduleLevelDirective: false}}},
});
