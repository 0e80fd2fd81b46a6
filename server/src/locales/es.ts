import type { en } from './en';

export const es: typeof en = {
  accountMail: {
    signIn: {
      subject: 'Inicia sesión en Turnout',
      text: 'Escribe este código en la app o abre el enlace en tu teléfono. Sirve una sola vez, durante 10 minutos.',
      action: 'Iniciar sesión',
      footnote: 'Si no lo pediste, ignora este correo. No des a nadie el código ni el enlace.',
    },
    confirmEmail: {
      subject: 'Confirma tu correo en Turnout',
      text: 'Para recibir recordatorios y cancelaciones de partidos por correo, abre Ajustes en Turnout, elige “Confirma tu correo” y escribe este código. Sirve durante 24 horas.',
      footnote: 'Si no te registraste en Turnout, ignora este correo. No des el código a nadie.',
    },
    deleteAccount: {
      subject: 'Elimina tu cuenta de Turnout',
      text: 'Escribe este código en la página donde pediste eliminar tu cuenta. Sirve durante 10 minutos.',
      footnote:
        'Si no lo pediste, ignora este correo y tu cuenta seguirá igual. No des el código a nadie.',
    },
  },
  answerPage: {
    greeting: 'Hola, {{name}}. ¿Puedes jugar? Díselo a tu equipo con un toque.',
    noMatchTitle: 'No hay partidos a la vista',
    noMatch: 'Guarda este enlace, {{name}}. Los nuevos partidos aparecerán aquí.',
    map: 'Mapa',
    saved: {
      going: 'Confirmaste que vas.',
      waiting: 'El partido está completo. Eres el número {{place}} de la lista de espera.',
      notGoing: 'Respondiste que no vas.',
    },
    moved: 'Este partido se reprogramó. Responde de nuevo.',
    footnote:
      'Este enlace responde en tu nombre, así que no lo compartas. Zona horaria: {{timeZone}}.',
    goneTitle: 'Este enlace ya no funciona',
    gone: 'Pide uno nuevo al delegado de tu equipo.',
  },
  appLinkPages: {
    join: {
      title: 'Te invitan a un equipo',
      message:
        'Abre esta invitación en Turnout, o elige allí “Unirme al equipo” y escribe este código.',
    },
    signIn: {
      title: 'Inicia sesión en Turnout',
      message:
        'Abre este enlace en el teléfono donde tienes Turnout o escribe en la app el código del correo.',
    },
    match: {
      title: 'Mira este partido',
      message: 'Ábrelo en Turnout para responder y ver quién va.',
    },
    open: 'Abrir Turnout',
    appStore: 'Descargar en App Store',
    playStore: 'Disponible en Google Play',
  },
  calendarFeed: { answer: 'Tu respuesta: {{standing}}', map: 'Mapa: {{url}}' },
  errorPage: {
    title: 'No ha funcionado',
    notFound: 'Comprueba que el enlace está completo o pide uno nuevo.',
    badRequest: 'Vuelve atrás, recarga la página e inténtalo de nuevo.',
  },
  publicPages: {
    operator: 'Responsable de este servicio: {{name}}.',
    contact: 'Preguntas y solicitudes:',
    privacy: {
      title: 'Política de privacidad',
      sections: {
        account: {
          heading: 'Qué guardamos sobre ti',
          text: 'Tu correo, nombre, idioma y ajustes de recordatorios, tu contraseña en un formato que no se puede leer y tus sesiones con sus identificadores de notificaciones. Si compras Premium, guardamos la referencia de compra de la tienda y nunca vemos cómo pagaste.',
        },
        team: {
          heading: 'Qué ve tu equipo',
          text: 'Los miembros ven la plantilla con sus fotos, los partidos, las respuestas, los resultados y los gastos. Nunca ven tu correo. Quien tenga un enlace personal de respuesta o un enlace de calendario ve los partidos que este muestra.',
        },
        use: {
          heading: 'Para qué usamos los datos',
          text: 'Solo para que Turnout funcione para ti y tus equipos. No los vendemos ni creamos perfiles con ellos. Nuestro proveedor de correo entrega nuestros mensajes, y Apple o Google confirman las compras. Los correos del equipo se pueden desactivar en Ajustes. Si tu versión de la app muestra anuncios, no damos a su proveedor nada de tu cuenta ni de tus equipos.',
        },
        phone: {
          heading: 'En tu teléfono',
          text: 'La app guarda una copia de tus equipos para funcionar sin conexión y la borra cuando cierras sesión. No accede a tu ubicación ni a tus contactos. Los datos de ubicación se eliminan de las fotos que subes. Los carteles se crean en tu teléfono y no se suben.',
        },
        deletion: {
          heading: 'Cuánto tiempo los guardamos',
          text: 'Hasta que elimines tu cuenta. Al hacerlo, se borran de inmediato tu correo, tus fotos y tus sesiones. Tu nombre queda en el historial de tus equipos tal como se escribió. Las copias de seguridad conservan datos antiguos hasta que se reemplazan.',
        },
        rights: {
          heading: 'Tus derechos',
          text: 'Puedes corregir tus datos y eliminar tu cuenta directamente. También puedes pedirnos una copia de tus datos, oponerte a su uso y reclamar ante tu autoridad de protección de datos.',
        },
      },
    },
    terms: {
      title: 'Términos de uso',
      sections: {
        service: {
          heading: 'El servicio',
          text: 'Turnout ayuda a los equipos aficionados a planificar partidos y llevar sus registros. Trabajamos para mantenerlo en marcha, pero no podemos garantizar que funcione siempre ni que lleguen todos los recordatorios. Por Turnout no pasa dinero: solo anota quién ha pagado.',
        },
        content: {
          heading: 'Lo que añades',
          text: 'Sigue siendo tuyo. Nos autorizas a guardarlo y mostrarlo a tu equipo. Añade nombres y fotos de otras personas solo con su consentimiento, o el de su padre o madre si son menores. No añadas nada ilegal ni ofensivo.',
        },
        premium: {
          heading: 'Premium',
          text: 'Premium es una suscripción para un equipo que se compra en App Store o Google Play. Se renueva hasta que la canceles en esa tienda, que también gestiona los reembolsos. Eliminar tu cuenta o tu equipo no la cancela.',
        },
        ending: {
          heading: 'Finalización',
          text: 'Puedes eliminar tu cuenta en cualquier momento. Podemos cerrar una cuenta que incumpla estos términos. Nada de lo aquí dispuesto limita los derechos que la ley te reconoce como consumidor.',
        },
      },
    },
    deletion: {
      title: 'Elimina tu cuenta',
      effects:
        'Se borran tu correo, tus fotos y tus sesiones, y sales de tus equipos. Tu nombre queda en su historial.',
      subscription: 'Si pagas Premium, cancélalo también en App Store o Google Play.',
      email: 'Correo',
      sendCode: 'Recibir código por correo',
      sent: 'Si {{email}} tiene una cuenta, el código va en camino. Sirve durante 10 minutos.',
      code: 'Código',
      continue: 'Continuar',
      startAgain: 'Pedir otro código',
      lastStep: 'Se eliminará la cuenta de {{email}}. No se puede deshacer.',
      successor: '¿Quién queda a cargo de {{team}}?',
      teamGoes:
        'El equipo {{team}} se eliminará con todo su historial, porque nadie más en él tiene cuenta.',
      confirm: 'Eliminar cuenta',
      done: 'Tu cuenta se ha eliminado.',
    },
  },
  teamMail: {
    intro: {
      reminder: 'Hola, {{name}}: ya casi es hora de jugar.',
      nudge: 'Hola, {{name}}: tu equipo quiere saber si puedes jugar.',
      cancelled: 'Hola, {{name}}: lo siguiente no se jugará.',
      reinstated: 'Hola, {{name}}: al final sí se juega.',
      moved: 'Hola, {{name}}: toma nota del nuevo horario.',
      newVenue: 'Hola, {{name}}: toma nota del nuevo lugar.',
      movedUp: 'Hola, {{name}}: buenas noticias.',
      short: 'Hola, {{name}}: tu equipo ya no llega al mínimo de jugadores.',
    },
    map: 'Abrir el mapa',
    answer: 'Responder ahora',
    openApp: 'Abrir en Turnout',
    footnote: 'Recibes este correo por ser miembro de {{team}}. Zona horaria: {{timeZone}}.',
    unsubscribe: {
      action: 'Desactivar correos del equipo',
      title: '¿Desactivar los correos del equipo?',
      warning:
        'Ya no recibirás por correo recordatorios, cancelaciones ni cambios de ninguno de tus equipos.',
      doneTitle: 'Correos del equipo desactivados',
      done: 'Puedes volver a activarlos en Turnout, en Ajustes.',
      goneTitle: 'Este enlace ya no funciona',
      gone: 'Usa el enlace de un correo más reciente o desactiva los correos del equipo en Turnout, en Ajustes.',
    },
  },
};
