import '@fontsource-variable/inter';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import {MantineProvider} from '@mantine/core';
import {Notifications} from '@mantine/notifications';
import {QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {I18nextProvider} from 'react-i18next';
import {RouterProvider} from 'react-router/dom';
import {queryClient} from './api/queryClient';
import {MARK_URL} from './components/Mark';
import './global.css';
import {i18n} from './i18n';
import {router} from './router';
import {resolveCssVariables, theme} from './theme';

createRoot(document.getElementById('root') as HTMLElement).render(
  <MantineProvider
    theme={theme}
    cssVariablesResolver={resolveCssVariables}
    defaultColorScheme="auto">
    <link rel="icon" href={MARK_URL} />
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <Notifications position="bottom-left" />
        <RouterProvider router={router} />
      </QueryClientProvider>
    </I18nextProvider>
  </MantineProvider>,
);
