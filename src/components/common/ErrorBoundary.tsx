import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

interface ErrorBoundaryProps {
  onRestart: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashMessage onRestart={this.props.onRestart} />
    ) : (
      this.props.children
    );
  }
}

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          icon="construct"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: onRestart }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
