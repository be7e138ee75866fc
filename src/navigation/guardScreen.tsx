import type {FC, ReactElement} from 'react';
import {RenderErrorBoundary} from '../components/ui';
import {useLocale} from '../hooks/useLocale';
import {useStack} from '../screens/routes';
import ErrorScreen from '../screens/shared/ErrorScreen';

/** Trying again from the screen before is a way out even if this one would crash each time. */
const Crashed: FC<{retry(): void}> = ({retry}) => {
  const navigation = useStack();
  const tryAgain = (): void => {
    retry();
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  };
  return <ErrorScreen locale={useLocale()} onRetry={tryAgain} />;
};

const fallback = (retry: () => void): ReactElement => <Crashed retry={retry} />;

/** A screen that crashes takes no other with it. */
export const guardScreen = ({children}: {children: ReactElement}): ReactElement => (
  <RenderErrorBoundary fallback={fallback}>{children}</RenderErrorBoundary>
);
