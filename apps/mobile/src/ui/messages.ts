import { defineMessages } from '@conference/domain/messages';
import { language } from '../data/language';

export const t = defineMessages({
  en: {
    programme: 'Programme', itinerary: 'My itinerary', back: 'Back', close: 'Close', retry: 'Try again', signIn: 'Sign in',
    accounts: 'Accounts: {{name}}', offline: 'Offline, showing saved data',
    update: 'This version is out of date. Update the app to get the latest programme.',
    cannotSave: 'This device cannot save changes. Free some space, and stay online meanwhile.',
    crashed: 'Something went wrong', crashedHint: 'Your saved sessions are safe.',
    tooShort: 'Type at least {{limit}} characters.', tooLong: 'Use at most {{limit}} characters.', notValid: 'Remove any unusual characters.',
    favourite: 'Favourite: {{title}}', now: 'Now', ended: 'Ended', cancelled: 'Cancelled', conflict: 'Conflict', dropped: 'No longer in the programme',
    noEdition: 'The next edition will be announced soon', loading: 'Loading the programme…',
    notLoaded: 'The programme has not loaded yet', notLoadedHint: 'Connect once, and it will then work offline.',
  },
  es: {
    programme: 'Programa', itinerary: 'Mi itinerario', back: 'Atrás', close: 'Cerrar', retry: 'Reintentar', signIn: 'Iniciar sesión',
    accounts: 'Cuentas: {{name}}', offline: 'Sin conexión, se muestran los datos guardados',
    update: 'Esta versión es antigua. Actualiza la aplicación para tener el último programa.',
    cannotSave: 'Este dispositivo no puede guardar cambios. Libera espacio y, mientras, sigue en línea.',
    crashed: 'Algo ha fallado', crashedHint: 'Tus sesiones guardadas están a salvo.',
    tooShort: 'Escribe al menos {{limit}} caracteres.', tooLong: 'Usa {{limit}} caracteres como máximo.', notValid: 'Quita los caracteres poco comunes.',
    favourite: 'Favorita: {{title}}', now: 'Ahora', ended: 'Finalizada', cancelled: 'Cancelada', conflict: 'Conflicto', dropped: 'Ya no está en el programa',
    noEdition: 'La próxima edición se anunciará pronto', loading: 'Cargando el programa…',
    notLoaded: 'El programa aún no se ha cargado', notLoadedHint: 'Conéctate una vez y luego funcionará sin conexión.',
  },
  ca: {
    programme: 'Programa', itinerary: 'El meu itinerari', back: 'Enrere', close: 'Tanca', retry: 'Torna-ho a provar', signIn: 'Inicia la sessió',
    accounts: 'Comptes: {{name}}', offline: 'Sense connexió, es mostren les dades desades',
    update: 'Aquesta versió és antiga. Actualitza l’aplicació per tenir el darrer programa.',
    cannotSave: 'Aquest dispositiu no pot desar canvis. Allibera espai i, mentrestant, continua en línia.',
    crashed: 'Alguna cosa ha fallat', crashedHint: 'Les sessions desades no s’han perdut.',
    tooShort: 'Escriu almenys {{limit}} caràcters.', tooLong: 'Fes servir {{limit}} caràcters com a màxim.', notValid: 'Treu els caràcters poc habituals.',
    favourite: 'Preferida: {{title}}', now: 'Ara', ended: 'Acabada', cancelled: 'Cancel·lada', conflict: 'Conflicte', dropped: 'Ja no és al programa',
    noEdition: 'La pròxima edició s’anunciarà aviat', loading: 'S’està carregant el programa…',
    notLoaded: 'El programa encara no s’ha carregat', notLoadedHint: 'Connecta’t una vegada i després funcionarà sense connexió.',
  },
})(language);
