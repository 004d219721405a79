import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {rnw} from 'vite-plugin-rnw';

export default defineConfig({
  plugins: [rnw(), compression({algorithms: ['gzip'], include: /\.(js|css|ttf)$/})],
  optimizeDeps: {entries: ['index.html']},
  server: {watch: {ignored: ['**/{android,ios,dist,.data,office,test-results}/**']}},
  // Reanimated's `worklet` directives have no effect in a browser.
  build: {outDir: 'dist/app', rolldownOptions: {checks: {moduleLevelDirective: false}}},
});
