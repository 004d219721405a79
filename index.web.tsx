import '@fontsource-variable/inter';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {createRoot} from 'react-dom/client';
import {App} from './App';
import {createBrowserServices} from './src/services/browser';

document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`, {display: 'block'}));

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createBrowserServices()} />,
);
