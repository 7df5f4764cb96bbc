import { NavigationRouteContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/kit';
import { useStores } from '../../hooks/useStores';
import { loggingFailure } from '../../utils/failureLog';

function BrokenScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen title="Licol">
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.title')}
        body={t('errors.screen')}
        action={{ label: t('retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** A screen's fault stays in that screen, and its state never passes from one account to the next. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { token } = useStores();
  const route = use(NavigationRouteContext);
  return (
    <ErrorBoundary
      key={token}
      FallbackComponent={BrokenScreen}
      onError={loggingFailure(`screen.${route?.name}`)}
    >
      {children}
    </ErrorBoundary>
  );
}
