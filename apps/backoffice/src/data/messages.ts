import { defineMessages } from '@conference/domain/messages';

export const messages = defineMessages({
  en: {
    invalid: 'Something here is not valid. Check it and try again.',
    unauthorised: 'Your sign-in had expired, so this was not saved. Try again.',
    notFound: 'This no longer exists. Someone may have deleted it.',
    tooLarge: 'That is too large. Try a smaller file.',
    rateLimited: 'Too many attempts. Wait a little and try again.',
    editedMeanwhile: 'Someone else has just changed this. Look at it again, then retry.',
    unreachable: 'The server did not answer. Check your connection and try again.',
    dismiss: 'Dismiss',
  },
  es: {
    invalid: 'Hay algún dato que no es válido. Revísalo y vuelve a intentarlo.',
    unauthorised: 'Tu acceso había caducado y esto no se ha guardado. Vuelve a intentarlo.',
    notFound: 'Esto ya no existe. Puede que alguien lo haya eliminado.',
    tooLarge: 'Es demasiado grande. Prueba con un archivo más pequeño.',
    rateLimited: 'Demasiados intentos. Espera un poco y vuelve a intentarlo.',
    editedMeanwhile: 'Otra persona acaba de cambiar esto. Revísalo y vuelve a intentarlo.',
    unreachable: 'El servidor no ha respondido. Comprueba la conexión y vuelve a intentarlo.',
    dismiss: 'Cerrar el aviso',
  },
  ca: {
    invalid: 'Hi ha alguna dada que no és vàlida. Revisa-la i torna-ho a provar.',
    unauthorised: 'El teu accés havia caducat i això no s’ha desat. Torna-ho a provar.',
    notFound: 'Això ja no existeix. Potser algú ho ha suprimit.',
    tooLarge: 'És massa gran. Prova amb un fitxer més petit.',
    rateLimited: 'Massa intents. Espera una mica i torna-ho a provar.',
    editedMeanwhile: 'Una altra persona acaba de canviar això. Revisa-ho i torna-ho a provar.',
    unreachable: 'El servidor no ha respost. Comprova la connexió i torna-ho a provar.',
    dismiss: 'Tanca l’avís',
  },
});
