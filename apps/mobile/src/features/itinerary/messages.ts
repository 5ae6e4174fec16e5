import { defineMessages } from '@conference/domain/messages';
import { language } from '../../data/language';

export const t = defineMessages({
  en: {
    title: 'My itinerary',
    empty: 'No sessions saved yet',
    hint: 'Star a session and it appears here, even offline.',
    browse: 'Go to Programme',
  },
  es: {
    title: 'Mi itinerario',
    empty: 'Aún no has guardado sesiones',
    hint: 'Marca una sesión y aparecerá aquí, incluso sin conexión.',
    browse: 'Ir al programa',
  },
  ca: {
    title: 'El meu itinerari',
    empty: 'Encara no has desat cap sessió',
    hint: 'Marca una sessió i apareixerà aquí, fins i tot sense connexió.',
    browse: 'Ves al programa',
  },
})(language);
