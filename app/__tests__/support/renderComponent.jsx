import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../localization/createI18n';

const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Providers({ children }) {
  return (
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={NOTCH_INSETS}>
        <NavigationContainer>{children}</NavigationContainer>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

export const renderComponent = (element) => render(element, { wrapper: Providers });
