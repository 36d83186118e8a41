import '@fontsource-variable/inter/wght.css';
import '@fontsource/patrick-hand/400.css';
// Precedes the imports that create schemas.
import './configureZod';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

createRoot(rootElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
