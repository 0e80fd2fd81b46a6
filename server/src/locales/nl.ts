import type { en } from './en';

export const nl: typeof en = {
  accountMail: {
    signIn: {
      subject: 'Inloggen bij Turnout',
      text: 'Typ deze code in de app of open de link op je telefoon. Hij werkt één keer en is 10 minuten geldig.',
      action: 'Inloggen',
      footnote:
        'Heb je dit niet aangevraagd? Negeer deze e-mail dan. Geef de code en de link aan niemand.',
    },
    confirmEmail: {
      subject: 'Bevestig je e-mailadres voor Turnout',
      text: 'Wil je herinneringen en afgelastingen per e-mail? Open dan Opties in Turnout, kies ‘E-mail bevestigen’ en typ deze code. Hij is 24 uur geldig.',
      footnote:
        'Heb je geen account gemaakt bij Turnout? Negeer deze e-mail dan. Geef de code aan niemand.',
    },
    deleteAccount: {
      subject: 'Je Turnout-account verwijderen',
      text: 'Typ deze code op de pagina waar je vroeg om je account te verwijderen. Hij is 10 minuten geldig.',
      footnote:
        'Heb je dit niet aangevraagd? Negeer deze e-mail, dan blijft je account bestaan. Geef de code aan niemand.',
    },
  },
  answerPage: {
    greeting: 'Hoi {{name}}, ben je erbij? Eén tik en je team weet het.',
    noMatchTitle: 'Geen wedstrijd gepland',
    noMatch: 'Bewaar deze link, {{name}}. Nieuwe wedstrijden verschijnen hier.',
    map: 'Kaart',
    saved: {
      going: 'Je staat op aanwezig.',
      waiting: 'De wedstrijd zit vol. Je bent nummer {{place}} op de wachtlijst.',
      notGoing: 'Je staat op afwezig.',
    },
    moved: 'Deze wedstrijd is verzet. Geef opnieuw antwoord.',
    footnote: 'Deze link antwoordt namens jou, dus houd hem voor jezelf. Tijdzone: {{timeZone}}.',
    goneTitle: 'Deze link werkt niet meer',
    gone: 'Vraag je teamleider om een nieuwe.',
  },
  appLinkPages: {
    join: {
      title: 'Je bent uitgenodigd voor een team',
      message: 'Open deze uitnodiging in Turnout, of kies daar ‘Lid worden’ en typ deze code.',
    },
    signIn: {
      title: 'Inloggen bij Turnout',
      message:
        'Open deze link op de telefoon waar Turnout op staat, of typ de code uit de e-mail in de app.',
    },
    match: {
      title: 'Bekijk deze wedstrijd',
      message: 'Open hem in Turnout om te antwoorden en te zien wie er komen.',
    },
    open: 'Turnout openen',
    appStore: 'Download in de App Store',
    playStore: 'Ontdek het op Google Play',
  },
  calendarFeed: {
    answer: 'Je antwoord: {{standing}}',
    map: 'Kaart: {{url}}',
  },
  errorPage: {
    title: 'Dat is niet gelukt',
    notFound: 'Controleer of de link compleet is, of vraag om een nieuwe.',
    badRequest: 'Ga terug, laad de pagina opnieuw en probeer het nog eens.',
  },
  publicPages: {
    operator: 'Deze dienst wordt aangeboden door {{name}}.',
    contact: 'Vragen en verzoeken:',
    privacy: {
      title: 'Privacybeleid',
      sections: {
        account: {
          heading: 'Wat we van je bewaren',
          text: 'Je e-mailadres, naam, taal en instellingen voor herinneringen, je wachtwoord in een vorm die niet terug te lezen is, en je inlogsessies met hun tokens voor meldingen. Als je Premium koopt, bewaren we het aankoopkenmerk van de store. Hoe je hebt betaald, zien we nooit.',
        },
        team: {
          heading: 'Wat je team ziet',
          text: 'Leden zien de selectie met foto’s, en de wedstrijden, antwoorden, uitslagen en uitgaven. Je e-mailadres zien ze nooit. Wie een persoonlijke antwoordlink of een agendalink heeft, ziet de wedstrijden die de link toont.',
        },
        use: {
          heading: 'Waarvoor we je gegevens gebruiken',
          text: 'Alleen om Turnout voor jou en je teams te laten werken. We verkopen ze niet en maken er geen profielen van. Onze e-mailprovider bezorgt onze e-mails, en Apple of Google bevestigt aankopen. Teammails kun je uitzetten bij Opties. Als jouw versie van de app advertenties toont, geven we de aanbieder daarvan niets uit je account of je teams.',
        },
        phone: {
          heading: 'Op je telefoon',
          text: 'De app bewaart een kopie van je teams om offline te kunnen werken, en verwijdert die als je uitlogt. De app leest je locatie en contacten niet. Uit geüploade foto’s worden locatiegegevens verwijderd. Flyers worden op je telefoon gemaakt en niet geüpload.',
        },
        deletion: {
          heading: 'Hoelang we je gegevens bewaren',
          text: 'Tot je je account verwijdert. Dan worden je adres, foto’s en inlogsessies meteen gewist. Je naam blijft in de historie van je teams staan zoals hij is ingevoerd. Back-ups bevatten oudere gegevens tot ze worden vervangen.',
        },
        rights: {
          heading: 'Je rechten',
          text: 'Je kunt zelf je gegevens corrigeren en je account verwijderen. Je kunt ons om een kopie van je gegevens vragen, bezwaar maken tegen het gebruik ervan en een klacht indienen bij je privacytoezichthouder.',
        },
      },
    },
    terms: {
      title: 'Voorwaarden',
      sections: {
        service: {
          heading: 'De dienst',
          text: 'Turnout helpt amateurteams om wedstrijden te plannen en hun gegevens bij te houden. We doen ons best om de dienst draaiend te houden, maar kunnen niet beloven dat dat altijd lukt of dat elke herinnering aankomt. Er loopt geen geld via Turnout: de app noteert alleen wie er heeft betaald.',
        },
        content: {
          heading: 'Wat je toevoegt',
          text: 'Dat blijft van jou. Je geeft ons toestemming om het op te slaan en aan je team te tonen. Voeg namen en foto’s van anderen alleen toe met hun toestemming, of bij kinderen met die van een ouder. Voeg niets toe wat onwettig of kwetsend is.',
        },
        premium: {
          heading: 'Premium',
          text: 'Premium is een abonnement voor één team, dat je koopt via de App Store of Google Play. Het wordt verlengd tot je het opzegt in die store, die ook terugbetalingen afhandelt. Als je je account of team verwijdert, is het daarmee niet opgezegd.',
        },
        ending: {
          heading: 'Beëindiging',
          text: 'Je kunt je account op elk moment verwijderen. We kunnen een account sluiten dat deze voorwaarden schendt. Niets hierin beperkt je wettelijke rechten als consument.',
        },
      },
    },
    deletion: {
      title: 'Je account verwijderen',
      effects:
        'Je e-mailadres, foto’s en inlogsessies worden gewist en je verlaat je teams. Je naam blijft in hun historie staan.',
      subscription: 'Betaal je voor Premium? Zeg het dan ook op in de App Store of Google Play.',
      email: 'E-mailadres',
      sendCode: 'Mail me een code',
      sent: 'Als er een account is voor {{email}}, is er een code onderweg. Die is 10 minuten geldig.',
      code: 'Code',
      continue: 'Doorgaan',
      startAgain: 'Nieuwe code aanvragen',
      lastStep: 'Hiermee verwijder je het account van {{email}}. Dit kun je niet ongedaan maken.',
      successor: 'Wie wordt na jou teamleider van {{team}}?',
      teamGoes:
        '{{team}} wordt met de hele historie verwijderd, omdat niemand anders in het team een account heeft.',
      confirm: 'Account verwijderen',
      done: 'Je account is verwijderd.',
    },
  },
  teamMail: {
    intro: {
      reminder: 'Hoi {{name}}, het is bijna zover.',
      nudge: 'Hoi {{name}}, je team wil graag weten of je erbij bent.',
      cancelled: 'Hoi {{name}}, het volgende gaat niet door.',
      reinstated: 'Hoi {{name}}, het volgende gaat toch door.',
      moved: 'Hoi {{name}}, let op het nieuwe tijdstip.',
      newVenue: 'Hoi {{name}}, let op de nieuwe locatie.',
      movedUp: 'Hoi {{name}}, goed nieuws.',
      short: 'Hoi {{name}}, je team heeft nu te weinig spelers.',
    },
    map: 'Kaart openen',
    answer: 'Nu antwoorden',
    openApp: 'Openen in Turnout',
    footnote: 'Je krijgt deze e-mail als lid van {{team}}. Tijdzone: {{timeZone}}.',
    unsubscribe: {
      action: 'Teammails uitzetten',
      title: 'Teammails uitzetten?',
      warning:
        'Je krijgt dan voor geen van je teams nog herinneringen, afgelastingen of wijzigingen per e-mail.',
      doneTitle: 'Teammails staan uit',
      done: 'Je kunt ze weer aanzetten in Turnout, bij Opties.',
      goneTitle: 'Deze link werkt niet meer',
      gone: 'Gebruik de link uit een nieuwere e-mail, of zet teammails uit in Turnout, bij Opties.',
    },
  },
};
