import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  // Relative addresses keep the page working when a proxy serves the server under a path.
  base: './',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 1000 },
});
