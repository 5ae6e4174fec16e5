import CalendarDays from 'lucide-react-native/icons/calendar-days';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useNoEdition } from '../../data/programme/hooks';
import { useRuntime } from '../../data/runtime-context';
import { useOffline } from '../../data/server/hooks';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { t } from '../messages';

/** Says why no programme is stored. */
export function NoProgramme(): ReactElement {
  const { sync } = useRuntime();
  const offline = useOffline();
  if (useNoEdition()) return <EmptyState icon={CalendarDays} title={t('noEdition')} />;
  if (!offline) return <EmptyState icon={CalendarDays} title={t('loading')} />;
  return (
    <EmptyState icon={WifiOff} title={t('notLoaded')} hint={t('notLoadedHint')}>
      <Button main label={t('retry')} onPress={() => void sync.runAll()} />
    </EmptyState>
  );
}
