import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      output: {
        // The large libraries get chunks of their own, which stay cached across releases.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ },
            { name: 'mui', test: /node_modules[\\/]@mui[\\/]/ },
            { name: 'react-admin', test: /node_modules[\\/]ra-/ },
          ],
        },
      },
    },
  },
});
