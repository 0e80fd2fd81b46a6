import type { en } from './en';

export const de: typeof en = {
  accountMail: {
    signIn: {
      subject: 'Bei Turnout anmelden',
      text: 'Gib diesen Code in der App ein oder öffne den Link auf deinem Handy. Er gilt einmalig und 10 Minuten lang.',
      action: 'Anmelden',
      footnote:
        'Wenn du das nicht angefordert hast, ignoriere diese E-Mail. Gib Code und Link an niemanden weiter.',
    },
    confirmEmail: {
      subject: 'Bestätige deine E-Mail-Adresse für Turnout',
      text: 'Um Spielerinnerungen und Absagen per E-Mail zu bekommen, öffne in Turnout die Optionen, wähle „E-Mail bestätigen“ und gib diesen Code ein. Er gilt 24 Stunden.',
      footnote:
        'Wenn du dich nicht bei Turnout registriert hast, ignoriere diese E-Mail. Gib den Code an niemanden weiter.',
    },
    deleteAccount: {
      subject: 'Dein Turnout-Konto löschen',
      text: 'Gib diesen Code auf der Seite ein, auf der du die Löschung deines Kontos angefordert hast. Er gilt 10 Minuten.',
      footnote:
        'Wenn du das nicht angefordert hast, ignoriere diese E-Mail. Dein Konto bleibt dann bestehen. Gib den Code an niemanden weiter.',
    },
  },
  answerPage: {
    greeting: 'Hallo {{name}}, bist du dabei? Einmal tippen und dein Team weiß Bescheid.',
    noMatchTitle: 'Kein Spiel geplant',
    noMatch: 'Heb diesen Link auf, {{name}}. Neue Spiele erscheinen hier.',
    map: 'Karte',
    saved: {
      going: 'Du bist dabei.',
      waiting: 'Alle Plätze sind belegt. Du bist Nummer {{place}} auf der Warteliste.',
      notGoing: 'Du bist nicht dabei.',
    },
    moved: 'Dieses Spiel wurde verlegt. Bitte antworte noch einmal.',
    footnote:
      'Dieser Link antwortet in deinem Namen, also behalte ihn für dich. Zeitzone: {{timeZone}}.',
    goneTitle: 'Dieser Link gilt nicht mehr',
    gone: 'Bitte den Manager deines Teams um einen neuen.',
  },
  appLinkPages: {
    join: {
      title: 'Du bist in ein Team eingeladen',
      message:
        'Öffne diese Einladung in Turnout oder wähle dort „Team beitreten“ und gib diesen Code ein.',
    },
    signIn: {
      title: 'Bei Turnout anmelden',
      message:
        'Öffne diesen Link auf dem Handy, auf dem Turnout installiert ist, oder gib den Code aus der E-Mail in der App ein.',
    },
    match: {
      title: 'Spiel ansehen',
      message: 'Öffne es in Turnout, um zu antworten und zu sehen, wer dabei ist.',
    },
    open: 'Turnout öffnen',
    appStore: 'Laden im App Store',
    playStore: 'Jetzt bei Google Play',
  },
  calendarFeed: {
    answer: 'Deine Antwort: {{standing}}',
    map: 'Karte: {{url}}',
  },
  errorPage: {
    title: 'Das hat nicht geklappt',
    notFound: 'Prüfe, ob der Link vollständig ist, oder bitte um einen neuen.',
    badRequest: 'Geh zurück, lade die Seite neu und versuch es noch einmal.',
  },
  publicPages: {
    operator: 'Betreiber dieses Dienstes: {{name}}.',
    contact: 'Fragen und Anliegen:',
    privacy: {
      title: 'Datenschutz',
      sections: {
        account: {
          heading: 'Was wir über dich speichern',
          text: 'Deine E-Mail-Adresse, deinen Namen, deine Sprache und deine Einstellungen für Erinnerungen, dein Passwort in einer Form, aus der es sich nicht auslesen lässt, und deine Anmeldungen samt ihren Tokens für Mitteilungen. Wenn du Premium kaufst, speichern wir die Kaufreferenz des Stores. Wie du bezahlt hast, sehen wir nie.',
        },
        team: {
          heading: 'Was dein Team sieht',
          text: 'Mitglieder sehen den Kader mit Fotos sowie die Spiele, Antworten, Ergebnisse und Ausgaben. Deine E-Mail-Adresse sehen sie nie. Wer einen persönlichen Antwortlink oder einen Kalenderlink hat, sieht die Spiele, die dieser Link zeigt.',
        },
        use: {
          heading: 'Wofür wir die Daten nutzen',
          text: 'Nur, um Turnout für dich und deine Teams zu betreiben. Wir verkaufen sie nicht und bilden daraus keine Profile. Unser E-Mail-Anbieter stellt unsere E-Mails zu, und Apple oder Google bestätigt Käufe. Team-E-Mails kannst du in den Optionen ausschalten. Wenn deine Version der App Werbung zeigt, geben wir dem Werbeanbieter nichts aus deinem Konto oder deinen Teams weiter.',
        },
        phone: {
          heading: 'Auf deinem Handy',
          text: 'Die App speichert eine Kopie deiner Teams, damit sie offline funktioniert, und entfernt diese, wenn du dich abmeldest. Sie liest weder deinen Standort noch deine Kontakte. Aus hochgeladenen Fotos werden Standortdaten entfernt. Flyer entstehen auf deinem Handy und werden nicht hochgeladen.',
        },
        deletion: {
          heading: 'Wie lange wir die Daten speichern',
          text: 'Bis du dein Konto löschst. Damit werden deine Adresse, Fotos und Anmeldungen sofort entfernt. Dein Name bleibt so in der Historie deiner Teams, wie er eingegeben wurde. Sicherungskopien enthalten ältere Daten, bis sie ersetzt werden.',
        },
        rights: {
          heading: 'Deine Rechte',
          text: 'Du kannst selbst deine Angaben berichtigen und dein Konto löschen. Du kannst von uns eine Kopie deiner Daten verlangen, ihrer Nutzung widersprechen und dich bei deiner Datenschutzbehörde beschweren.',
        },
      },
    },
    terms: {
      title: 'Bedingungen für die Nutzung',
      sections: {
        service: {
          heading: 'Der Dienst',
          text: 'Turnout hilft Amateurteams, Spiele zu planen und darüber Buch zu führen. Wir arbeiten daran, dass der Dienst läuft, können aber nicht versprechen, dass er es immer tut oder dass jede Erinnerung ankommt. Über Turnout fließt kein Geld: Es wird nur vermerkt, wer bezahlt hat.',
        },
        content: {
          heading: 'Deine Inhalte',
          text: 'Sie gehören weiterhin dir. Du erlaubst uns, sie zu speichern und deinem Team zu zeigen. Füge Namen und Fotos anderer nur mit deren Einwilligung hinzu, bei Kindern mit der ihrer Eltern. Füge nichts Rechtswidriges oder Beleidigendes hinzu.',
        },
        premium: {
          heading: 'Premium',
          text: 'Premium ist ein Abo für ein Team und wird im App Store oder bei Google Play gekauft. Es verlängert sich, bis du es in diesem Store kündigst, der auch Erstattungen abwickelt. Wenn du dein Konto oder dein Team löschst, ist es damit nicht gekündigt.',
        },
        ending: {
          heading: 'Beendigung',
          text: 'Du kannst dein Konto jederzeit löschen. Wir können Konten schließen, die gegen diese Bedingungen verstoßen. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
        },
      },
    },
    deletion: {
      title: 'Dein Konto löschen',
      effects:
        'Deine E-Mail-Adresse, Fotos und Anmeldungen werden entfernt und du verlässt deine Teams. Dein Name bleibt in ihrer Historie.',
      subscription:
        'Wenn du für Premium zahlst, kündige es auch im App Store oder bei Google Play.',
      email: 'E-Mail',
      sendCode: 'Code per E-Mail senden',
      sent: 'Wenn es zu {{email}} ein Konto gibt, ist ein Code unterwegs. Er gilt 10 Minuten.',
      code: 'Code',
      continue: 'Weiter',
      startAgain: 'Neuen Code anfordern',
      lastStep:
        'Damit wird das Konto von {{email}} gelöscht. Das lässt sich nicht rückgängig machen.',
      successor: '{{team}}: Wer wird nach dir Manager?',
      teamGoes:
        'Das Team {{team}} wird samt Historie gelöscht, weil dort sonst niemand ein Konto hat.',
      confirm: 'Konto löschen',
      done: 'Dein Konto wurde gelöscht.',
    },
  },
  teamMail: {
    intro: {
      reminder: 'Hallo {{name}}, bald geht’s los.',
      nudge: 'Hallo {{name}}, dein Team möchte wissen, ob du dabei bist.',
      cancelled: 'Hallo {{name}}, Folgendes fällt aus.',
      reinstated: 'Hallo {{name}}, Folgendes findet nun doch statt.',
      moved: 'Hallo {{name}}, bitte beachte den neuen Termin.',
      newVenue: 'Hallo {{name}}, bitte beachte den neuen Spielort.',
      movedUp: 'Hallo {{name}}, gute Nachrichten.',
      short: 'Hallo {{name}}, dein Team hat nicht mehr genug Zusagen.',
    },
    map: 'Karte öffnen',
    answer: 'Jetzt antworten',
    openApp: 'In Turnout öffnen',
    footnote: 'Du bekommst diese E-Mail als Mitglied im Team {{team}}. Zeitzone: {{timeZone}}.',
    unsubscribe: {
      action: 'Team-E-Mails abbestellen',
      title: 'Team-E-Mails abbestellen?',
      warning:
        'Du bekommst dann für keines deiner Teams mehr Erinnerungen, Absagen oder Änderungen per E-Mail.',
      doneTitle: 'Team-E-Mails sind abbestellt',
      done: 'Du kannst sie in Turnout unter „Optionen“ wieder einschalten.',
      goneTitle: 'Dieser Link gilt nicht mehr',
      gone: 'Nutze den Link aus einer neueren E-Mail oder schalte Team-E-Mails in Turnout unter „Optionen“ aus.',
    },
  },
};
