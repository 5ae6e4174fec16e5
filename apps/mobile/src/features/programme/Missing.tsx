import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement, ReactNode } from 'react';
import { useTimetable } from '../../data/programme/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Masthead } from '../../ui/Masthead';
import { NoProgramme } from '../../ui/programme/NoProgramme';
import { t } from './messages';

/** Where a link leads when the stored programme lacks its target. */
export function Missing({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <>
      <Masthead title={title} />
      {useTimetable() ? (
        <EmptyState icon={CalendarDays} title={t('gone')}>
          {children}
        </EmptyState>
      ) : (
        <NoProgramme />
      )}
    </>
  );
}
