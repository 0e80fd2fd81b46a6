import type { en } from './en';

export const it: typeof en = {
  accountMail: {
    signIn: {
      subject: 'Accedi a Turnout',
      text: 'Inserisci questo codice nell’app o apri il link sul telefono. Vale una sola volta, per 10 minuti.',
      action: 'Accedi',
      footnote:
        'Se non l’hai chiesto tu, ignora questa email. Non dare a nessuno il codice o il link.',
    },
    confirmEmail: {
      subject: 'Conferma la tua email per Turnout',
      text: 'Per ricevere via email promemoria e annullamenti delle partite, apri Opzioni in Turnout, scegli “Conferma la tua email” e inserisci questo codice. Vale per 24 ore.',
      footnote:
        'Se non hai creato un account Turnout, ignora questa email. Non dare il codice a nessuno.',
    },
    deleteAccount: {
      subject: 'Elimina il tuo account Turnout',
      text: 'Inserisci questo codice nella pagina in cui hai chiesto di eliminare l’account. Vale per 10 minuti.',
      footnote:
        'Se non l’hai chiesto tu, ignora questa email e il tuo account resterà. Non dare il codice a nessuno.',
    },
  },
  answerPage: {
    greeting: 'Ciao {{name}}, ci sei? Dillo alla squadra con un tocco.',
    noMatchTitle: 'Nessuna partita in programma',
    noMatch: 'Conserva questo link, {{name}}. Le nuove partite compariranno qui.',
    map: 'Mappa',
    saved: {
      going: 'Hai confermato che ci sei.',
      waiting: 'La partita è al completo. Sei al numero {{place}} della lista d’attesa.',
      notGoing: 'Hai risposto che non ci sei.',
    },
    moved: 'Questa partita è stata spostata. Rispondi di nuovo.',
    footnote: 'Questo link risponde a tuo nome, quindi tienilo per te. Fuso orario: {{timeZone}}.',
    goneTitle: 'Questo link non funziona più',
    gone: 'Chiedine uno nuovo a un dirigente della squadra.',
  },
  appLinkPages: {
    join: {
      title: 'Hai un invito in una squadra',
      message:
        'Apri questo invito in Turnout, oppure scegli “Entra in squadra” nell’app e inserisci questo codice.',
    },
    signIn: {
      title: 'Accedi a Turnout',
      message:
        'Apri questo link sul telefono in cui hai Turnout o inserisci nell’app il codice dell’email.',
    },
    match: {
      title: 'Vedi questa partita',
      message: 'Aprila in Turnout per rispondere e vedere chi c’è.',
    },
    open: 'Apri Turnout',
    appStore: 'Scarica su App Store',
    playStore: 'Disponibile su Google Play',
  },
  calendarFeed: { answer: 'La tua risposta: {{standing}}', map: 'Mappa: {{url}}' },
  errorPage: {
    title: 'Non ha funzionato',
    notFound: 'Controlla che il link sia completo o chiedine uno nuovo.',
    badRequest: 'Torna indietro, ricarica la pagina e riprova.',
  },
  publicPages: {
    operator: 'Questo servizio è gestito da {{name}}.',
    contact: 'Domande e richieste:',
    privacy: {
      title: 'Informativa sulla privacy',
      sections: {
        account: {
          heading: 'Cosa conserviamo su di te',
          text: 'Email, nome, lingua e impostazioni dei promemoria, la password in una forma che non può essere riletta e i tuoi accessi con i relativi token di notifica. Se acquisti Premium conserviamo il riferimento dell’acquisto fornito dallo store e non vediamo mai come hai pagato.',
        },
        team: {
          heading: 'Cosa vede la tua squadra',
          text: 'I membri vedono la rosa con le foto, le partite, le risposte, i risultati e le spese. Non vedono mai la tua email. Chi ha un link personale di risposta o un link del calendario vede le partite che il link mostra.',
        },
        use: {
          heading: 'A cosa servono i dati',
          text: 'Solo a far funzionare Turnout per te e le tue squadre. Non li vendiamo e non li usiamo per creare profili. Il nostro fornitore di posta consegna le email, mentre Apple o Google confermano gli acquisti. Le email della squadra si possono disattivare in Opzioni. Se la tua versione dell’app mostra pubblicità, non diamo a chi la fornisce nulla del tuo account o delle tue squadre.',
        },
        phone: {
          heading: 'Sul tuo telefono',
          text: 'L’app conserva una copia delle tue squadre per funzionare offline e la rimuove quando esci dall’account. Non legge la tua posizione né i tuoi contatti. I dati di posizione vengono rimossi dalle foto caricate. Le locandine sono create sul telefono e non vengono caricate.',
        },
        deletion: {
          heading: 'Per quanto li conserviamo',
          text: 'Finché non elimini l’account. A quel punto email, foto e accessi vengono rimossi subito. Il tuo nome resta nello storico delle squadre così com’è stato scritto. I backup conservano i dati precedenti finché non vengono sostituiti.',
        },
        rights: {
          heading: 'I tuoi diritti',
          text: 'Puoi correggere i tuoi dati ed eliminare l’account in autonomia. Puoi chiederci una copia dei dati, opporti al loro uso e presentare reclamo alla tua autorità per la protezione dei dati.',
        },
      },
    },
    terms: {
      title: 'Termini d’uso',
      sections: {
        service: {
          heading: 'Il servizio',
          text: 'Turnout aiuta le squadre amatoriali a organizzare le partite e a tenerne lo storico. Lavoriamo per mantenerlo attivo, ma non possiamo garantire che lo sia sempre, né che ogni promemoria arrivi. Da Turnout non passa denaro: annota soltanto chi ha pagato.',
        },
        content: {
          heading: 'Ciò che aggiungi',
          text: 'Resta tuo. Ci autorizzi a conservarlo e a mostrarlo alla tua squadra. Aggiungi nomi e foto di altre persone solo con il loro consenso, o con quello di un genitore se sono minori. Non aggiungere nulla di illecito od offensivo.',
        },
        premium: {
          heading: 'Premium',
          text: 'Premium è un abbonamento per una squadra, acquistato su App Store o Google Play. Si rinnova finché non lo disdici in quello store, che gestisce anche i rimborsi. Eliminare l’account o la squadra non lo disdice.',
        },
        ending: {
          heading: 'Cessazione',
          text: 'Puoi eliminare l’account in qualsiasi momento. Possiamo chiudere un account che viola questi termini. Nulla di quanto qui previsto limita i diritti che la legge ti riconosce come consumatore.',
        },
      },
    },
    deletion: {
      title: 'Elimina il tuo account',
      effects:
        'Email, foto e accessi vengono rimossi e lasci le tue squadre. Il tuo nome resta nel loro storico.',
      subscription: 'Se paghi Premium, disdicilo anche su App Store o Google Play.',
      email: 'Email',
      sendCode: 'Inviami un codice',
      sent: 'Se {{email}} ha un account, il codice è in arrivo. Vale per 10 minuti.',
      code: 'Codice',
      continue: 'Continua',
      startAgain: 'Chiedi un nuovo codice',
      lastStep: 'L’account di {{email}} sarà eliminato. Non si può annullare.',
      successor: '{{team}}: chi prende il tuo posto?',
      teamGoes:
        'La squadra {{team}} sarà eliminata con tutto lo storico, perché nessun altro membro ha un account.',
      confirm: 'Elimina account',
      done: 'Il tuo account è stato eliminato.',
    },
  },
  teamMail: {
    intro: {
      reminder: 'Ciao {{name}}, è quasi ora di giocare.',
      nudge: 'Ciao {{name}}, la squadra aspetta di sapere se ci sei.',
      cancelled: 'Ciao {{name}}, quanto segue non si giocherà.',
      reinstated: 'Ciao {{name}}, contrordine: si gioca.',
      moved: 'Ciao {{name}}, attenzione al nuovo orario.',
      newVenue: 'Ciao {{name}}, attenzione al nuovo campo.',
      movedUp: 'Ciao {{name}}, buone notizie.',
      short: 'Ciao {{name}}, la squadra è scesa sotto il numero minimo.',
    },
    map: 'Apri la mappa',
    answer: 'Rispondi ora',
    openApp: 'Apri in Turnout',
    footnote:
      'Ricevi questa email perché fai parte della squadra {{team}}. Fuso orario: {{timeZone}}.',
    unsubscribe: {
      action: 'Disattiva le email della squadra',
      title: 'Disattivare le email della squadra?',
      warning:
        'Non riceverai più via email promemoria, annullamenti o modifiche per nessuna delle tue squadre.',
      doneTitle: 'Email della squadra disattivate',
      done: 'Puoi riattivarle in Turnout, in Opzioni.',
      goneTitle: 'Questo link non funziona più',
      gone: 'Usa il link di un’email più recente o disattiva le email della squadra in Turnout, in Opzioni.',
    },
  },
};
