import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';

export default defineConfig({
  base: '/office/',
  plugins: [react(), compression({algorithms: ['gzip'], include: /\.(js|css|ttf)$/})],
  build: {outDir: '../dist/office', emptyOutDir: true},
});
