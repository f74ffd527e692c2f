import './theme/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { createQueryClient } from './api/createQueryClient';
import { ToastProvider } from './components/feedback/ToastProvider';
import { createI18n } from './localization/createI18n';
import { PreferencesProvider } from './preferences/PreferencesProvider';
import { routes } from './routes';

const router = createBrowserRouter(routes, { basename: '/admin' });

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <QueryClientProvider client={createQueryClient()}>
      <PreferencesProvider i18n={createI18n()}>
        <ToastProvider>
          <RouterProvider router={router} />
        </ToastProvider>
      </PreferencesProvider>
    </QueryClientProvider>
  </StrictMode>,
);
