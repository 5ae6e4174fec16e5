import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTimetable } from '../data/programme/hooks';
import { RuntimeContext } from '../data/runtime-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { t } from '../ui/messages';
import { createTheme, ThemeContext } from '../ui/theme';
import type { Launched } from './launch';
import { Navigation } from './Navigation';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} title={t('crashed')} hint={t('crashedHint')}>
      <Button main label={t('retry')} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}

function Themed(): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const accent = useTimetable()?.edition.accentColour;
  const theme = useMemo(() => createTheme(isDark, accent), [isDark, accent]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle="light-content" />
      <View role="main" style={{ flex: 1, backgroundColor: theme.surface }}>
        <ErrorBoundary FallbackComponent={Crashed}>
          <Navigation />
        </ErrorBoundary>
      </View>
    </ThemeContext>
  );
}

export function App({ launched }: { launched: Launched }): ReactElement {
  const [ready, setReady] = useState(false);
  useEffect(() => void launched.ready.then(() => setReady(true)), [launched]);
  return (
    <RuntimeContext value={launched.runtime}>
      <SafeAreaProvider>{ready && <Themed />}</SafeAreaProvider>
    </RuntimeContext>
  );
}
