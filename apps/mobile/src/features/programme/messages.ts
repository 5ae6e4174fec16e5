import { defineMessages } from '@conference/domain/messages';
import { language } from '../../data/language';

export const t = defineMessages({
  en: {
    programme: 'Programme', sessions: 'Sessions', demos: 'Demo sessions', now: 'Now', jumpToNow: 'Jump to now', search: 'Search', searchLabel: 'Search titles and speakers',
    track: 'Track', room: 'Room', all: 'All', noMatches: 'No matches', noMatchesHint: 'Try other words, another day or the other list.', clear: 'Clear search and filters',
    noSessions: 'No sessions yet', noSessionsHint: 'They will appear here as soon as they are published.', noneToday: 'Nothing here on this day',
    talk: 'Talk', panel: 'Panel', session: 'Session', demo: 'Demo', cancelled: 'This session is cancelled.', floor: '{{room}}, floor {{floor}}',
    add: 'Add to my itinerary', remove: 'Remove from my itinerary', speakers: 'Speakers', speaker: 'Speaker', tags: 'Tags', gone: 'This is not in the current programme',
  },
  es: {
    programme: 'Programa', sessions: 'Sesiones', demos: 'Demostraciones', now: 'Ahora', jumpToNow: 'Ir a ahora', search: 'Buscar', searchLabel: 'Buscar títulos y ponentes',
    track: 'Tema', room: 'Sala', all: 'Todo', noMatches: 'Sin resultados', noMatchesHint: 'Prueba otras palabras, otro día o la otra lista.', clear: 'Quitar búsqueda y filtros',
    noSessions: 'Aún no hay sesiones', noSessionsHint: 'Aparecerán aquí en cuanto se publiquen.', noneToday: 'No hay nada este día',
    talk: 'Ponencia', panel: 'Mesa redonda', session: 'Sesión', demo: 'Demostración', cancelled: 'Esta sesión se ha cancelado.', floor: '{{room}}, planta {{floor}}',
    add: 'Añadir a mi itinerario', remove: 'Quitar de mi itinerario', speakers: 'Ponentes', speaker: 'Ponente', tags: 'Etiquetas', gone: 'No está en el programa actual',
  },
  ca: {
    programme: 'Programa', sessions: 'Sessions', demos: 'Demostracions', now: 'Ara', jumpToNow: 'Ves a ara', search: 'Cerca', searchLabel: 'Cerca títols i ponents',
    track: 'Tema', room: 'Sala', all: 'Tot', noMatches: 'Cap resultat', noMatchesHint: 'Prova altres paraules, un altre dia o l’altra llista.', clear: 'Treu la cerca i els filtres',
    noSessions: 'Encara no hi ha sessions', noSessionsHint: 'Apareixeran aquí tan bon punt es publiquin.', noneToday: 'No hi ha res aquest dia',
    talk: 'Ponència', panel: 'Taula rodona', session: 'Sessió', demo: 'Demostració', cancelled: 'Aquesta sessió s’ha cancel·lat.', floor: '{{room}}, planta {{floor}}',
    add: 'Afegeix al meu itinerari', remove: 'Treu del meu itinerari', speakers: 'Ponents', speaker: 'Ponent', tags: 'Etiquetes', gone: 'No és al programa actual',
  },
})(language);
