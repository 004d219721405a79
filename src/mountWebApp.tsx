import '@fontsource-variable/inter';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {Services} from '../models/services';
import iconFontUrl from './assets/icons/icons.woff2';
import {claimActiveTab} from './services/browser/activeTab';
import {BrowserFrame} from './services/browser/BrowserFrame';

/** A browser does not retry a failed `import()` until the page is reloaded. */
function reloadWhenOnline() {
  window.addEventListener('online', () => window.location.reload());
}

export function mountWebApp(services: Services): void {
  claimActiveTab();
  window.addEventListener('vite:preloadError', reloadWhenOnline);
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`, {display: 'block'}),
  );
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} Frame={BrowserFrame} />,
  );
}
