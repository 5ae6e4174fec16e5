import { buildItinerary } from '@conference/domain/itinerary/itinerary';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useMemo } from 'react';
import { useStars } from '../../data/favourites/hooks';
import { useTimetable } from '../../data/programme/hooks';
import { Button } from '../../ui/Button';
import { dayLabel } from '../../ui/dates';
import { EmptyState } from '../../ui/EmptyState';
import { Masthead } from '../../ui/Masthead';
import { useAppNavigation } from '../../ui/navigation';
import { NoProgramme } from '../../ui/programme/NoProgramme';
import { SessionList, underHeadings } from '../../ui/programme/SessionList';
import { t } from './messages';

export function ItineraryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const timetable = useTimetable();
  const stars = useStars();
  const itinerary = useMemo(() => {
    if (!timetable) return undefined;
    const { entries, flags } = buildItinerary(stars, timetable);
    return { items: underHeadings(entries, ({ from }) => dayLabel(from.date)), flags };
  }, [stars, timetable]);
  return (
    <>
      <Masthead tab title={t('title')} subtitle={timetable?.edition.name} />
      {!itinerary ? (
        <NoProgramme />
      ) : itinerary.items.length > 0 ? (
        <SessionList {...itinerary} />
      ) : (
        <EmptyState icon={Star} title={t('empty')} hint={t('hint')}>
          <Button
            main
            label={t('browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Programme' })}
          />
        </EmptyState>
      )}
    </>
  );
}
