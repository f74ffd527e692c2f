import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyView, Screen } from '../common';

/** Replaces a tree that threw while rendering. Restarting mounts it again from its first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorView onRestart={() => this.setState({ hasError: false })} />;
  }
}

function RenderErrorView({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen
      centered
      footer={<Button icon="refresh" label={t('common.crash.restart')} onPress={onRestart} />}
    >
      <EmptyView
        icon="construct-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}
