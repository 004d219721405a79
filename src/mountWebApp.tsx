import '@fontsource-variable/inter';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {Services} from '../models/services';

export function mountWebApp(services: Services): void {
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`, {display: 'block'}),
  );
  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}
