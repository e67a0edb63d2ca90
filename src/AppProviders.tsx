import { type ReactNode, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppRuntime } from './session';
import { OpenDialogsProvider } from './shared/components';
import { themes } from './shared/design';
import { createLocaleFormats, createTranslator, LocaleFormatsContext } from './shared/i18n';
import { DeviceServicesContext } from './shared/services';
import { ToastContext } from './shared/toast';

function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>
          <OpenDialogsProvider>{children}</OpenDialogsProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({
  runtime: { services, toast },
  children,
}: AppProvidersProps): ReactNode {
  const [translator] = useState(createTranslator);
  const localeFormats = useMemo(() => createLocaleFormats(services.locale), [services.locale]);

  return (
    <DeviceServicesContext value={services}>
      <ToastContext value={toast}>
        <I18nextProvider i18n={translator}>
          <LocaleFormatsContext value={localeFormats}>
            <AppearanceProvider>{children}</AppearanceProvider>
          </LocaleFormatsContext>
        </I18nextProvider>
      </ToastContext>
    </DeviceServicesContext>
  );
}
