import '@fontsource-variable/heebo/wght.css';
import '@fontsource-variable/inter/wght.css';
import 'virtual:design-tokens.css';
import '@/theme/global.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '@/app';
import { initializeI18n } from '@/i18n';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
}

initializeI18n();
createRoot(getElement('root')).render(
  <StrictMode>
    <App preloadedData={JSON.parse(getElement('preloaded').textContent)} />
  </StrictMode>,
);
