import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppContext } from '@/contexts/AppContext';
import { LanguageProvider } from '@/contexts/LanguageProvider';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { createI18n } from '@/i18n/createI18n';
import type { AppServices } from '@/contexts/AppServices';
import { createAppStores } from '@/stores/createAppStores';

/** Renders one component inside the app's providers, and returns the stores. */
export function renderWithServices(element: ReactElement, services: AppServices) {
  const i18n = createI18n('en');
  const context = { services, stores: createAppStores(services, i18n) };
  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppContext value={context}>
        <LanguageProvider i18n={i18n}>
          <ThemeProvider>{children}</ThemeProvider>
        </LanguageProvider>
      </AppContext>
    );
  }
  render(element, { wrapper: Providers });
  return context.stores;
}
