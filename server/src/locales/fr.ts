import type { en } from './en';

export const fr: typeof en = {
  accountMail: {
    signIn: {
      subject: 'Connectez-vous à Turnout',
      text: 'Saisissez ce code dans l’appli ou ouvrez le lien sur votre téléphone. Il est valable une seule fois, pendant 10 minutes.',
      action: 'Se connecter',
      footnote:
        'Si vous n’avez rien demandé, ignorez ce message. Ne donnez le code et le lien à personne.',
    },
    confirmEmail: {
      subject: 'Confirmez votre e-mail pour Turnout',
      text: 'Pour recevoir les rappels de match et les annulations par e-mail, ouvrez Réglages dans Turnout, choisissez « Confirmer l’e-mail » et saisissez ce code. Il est valable 24 heures.',
      footnote:
        'Si vous n’avez pas créé de compte Turnout, ignorez ce message. Ne donnez le code à personne.',
    },
    deleteAccount: {
      subject: 'Suppression de votre compte Turnout',
      text: 'Saisissez ce code sur la page où vous avez demandé la suppression de votre compte. Il est valable 10 minutes.',
      footnote:
        'Si vous n’avez rien demandé, ignorez ce message : votre compte sera conservé. Ne donnez le code à personne.',
    },
  },
  answerPage: {
    greeting: 'Bonjour {{name}}, vous jouez ? Un geste suffit pour prévenir votre équipe.',
    noMatchTitle: 'Aucun match à venir',
    noMatch: 'Gardez ce lien, {{name}}. Les prochains matchs s’afficheront ici.',
    map: 'Carte',
    saved: {
      going: 'Votre présence est confirmée.',
      waiting: 'Le match est complet. Vous êtes numéro {{place}} sur la liste d’attente.',
      notGoing: 'Votre absence est notée.',
    },
    moved: 'Ce match a été déplacé. Merci de répondre à nouveau.',
    footnote: 'Ce lien répond en votre nom : gardez-le pour vous. Fuseau horaire : {{timeZone}}.',
    goneTitle: 'Ce lien ne fonctionne plus',
    gone: 'Demandez-en un nouveau à votre responsable d’équipe.',
  },
  appLinkPages: {
    join: {
      title: 'Une équipe vous invite',
      message:
        'Ouvrez cette invitation dans Turnout, ou choisissez « Rejoindre » dans l’appli et saisissez ce code.',
    },
    signIn: {
      title: 'Connectez-vous à Turnout',
      message:
        'Ouvrez ce lien sur le téléphone où Turnout est installé, ou saisissez dans l’appli le code reçu par e-mail.',
    },
    match: {
      title: 'Voir ce match',
      message: 'Ouvrez-le dans Turnout pour répondre et voir qui vient.',
    },
    open: 'Ouvrir Turnout',
    appStore: 'Télécharger dans l’App Store',
    playStore: 'Disponible sur Google Play',
  },
  calendarFeed: { answer: 'Votre réponse : {{standing}}', map: 'Carte : {{url}}' },
  errorPage: {
    title: 'Cela n’a pas fonctionné',
    notFound: 'Vérifiez que le lien est complet, ou demandez-en un nouveau.',
    badRequest: 'Revenez en arrière, rechargez la page et réessayez.',
  },
  publicPages: {
    operator: 'Ce service est exploité par {{name}}.',
    contact: 'Questions et demandes :',
    privacy: {
      title: 'Politique de confidentialité',
      sections: {
        account: {
          heading: 'Les données que nous conservons',
          text: 'Votre adresse e-mail, votre nom, votre langue et vos réglages de rappel, votre mot de passe sous une forme impossible à relire, et vos connexions avec leurs jetons de notification. Si vous achetez Premium, nous conservons la référence d’achat de la boutique, sans jamais voir votre moyen de paiement.',
        },
        team: {
          heading: 'Ce que voit votre équipe',
          text: 'Les membres voient l’effectif et ses photos, ainsi que les matchs, les réponses, les résultats et les dépenses. Ils ne voient jamais votre adresse e-mail. Toute personne qui détient un lien de réponse personnel ou un lien d’agenda voit les matchs qu’il affiche.',
        },
        use: {
          heading: 'À quoi servent vos données',
          text: 'Uniquement à faire fonctionner Turnout pour vous et vos équipes. Nous ne les vendons pas et n’en tirons aucun profil. Notre prestataire de messagerie achemine nos e-mails, et Apple ou Google confirme les achats. Les e-mails d’équipe peuvent être désactivés dans Réglages. Si votre version de l’appli affiche des publicités, nous ne transmettons à leur fournisseur aucune donnée de votre compte ou de vos équipes.',
        },
        phone: {
          heading: 'Sur votre téléphone',
          text: 'L’appli garde une copie de vos équipes pour fonctionner hors ligne, et l’efface quand vous vous déconnectez. Elle n’accède ni à votre position ni à vos contacts. Les données de localisation sont retirées des photos envoyées. Les affiches sont créées sur votre téléphone et ne sont pas envoyées à nos serveurs.',
        },
        deletion: {
          heading: 'Durée de conservation',
          text: 'Jusqu’à la suppression de votre compte, qui efface aussitôt votre adresse, vos photos et vos connexions. Votre nom reste dans l’historique de vos équipes, tel qu’il a été saisi. Les sauvegardes conservent d’anciennes données jusqu’à leur remplacement.',
        },
        rights: {
          heading: 'Vos droits',
          text: 'Vous pouvez rectifier vos informations et supprimer votre compte vous-même. Vous pouvez nous demander une copie de vos données, vous opposer à leur utilisation et adresser une réclamation à votre autorité de protection des données.',
        },
      },
    },
    terms: {
      title: 'Conditions d’utilisation',
      sections: {
        service: {
          heading: 'Le service',
          text: 'Turnout aide les équipes amateurs à organiser leurs matchs et à en garder l’historique. Nous veillons à son bon fonctionnement, sans pouvoir garantir qu’il sera toujours disponible ni que chaque rappel arrivera. Aucun argent ne transite par Turnout : l’appli note seulement qui a payé.',
        },
        content: {
          heading: 'Ce que vous ajoutez',
          text: 'Vos contenus restent les vôtres. Vous nous autorisez à les stocker et à les montrer à votre équipe. N’ajoutez le nom ou la photo d’autres personnes qu’avec leur accord, ou celui d’un parent s’il s’agit d’enfants. N’ajoutez rien d’illégal ni d’injurieux.',
        },
        premium: {
          heading: 'Premium',
          text: 'Premium est un abonnement pour une équipe, acheté sur l’App Store ou Google Play. Il se renouvelle jusqu’à sa résiliation dans cette boutique, qui gère aussi les remboursements. Supprimer votre compte ou votre équipe ne le résilie pas.',
        },
        ending: {
          heading: 'Fin d’utilisation',
          text: 'Vous pouvez supprimer votre compte à tout moment. Nous pouvons fermer un compte qui enfreint ces conditions. Rien ici ne limite les droits que la loi vous accorde en tant que consommateur.',
        },
      },
    },
    deletion: {
      title: 'Supprimer votre compte',
      effects:
        'Votre adresse e-mail, vos photos et vos connexions sont effacées, et vous quittez vos équipes. Votre nom reste dans leur historique.',
      subscription: 'Si vous payez Premium, résiliez-le aussi sur l’App Store ou Google Play.',
      email: 'E-mail',
      sendCode: 'Recevoir un code',
      sent: 'Si un compte existe pour {{email}}, un code est en route. Il est valable 10 minutes.',
      code: 'Code',
      continue: 'Continuer',
      startAgain: 'Demander un nouveau code',
      lastStep: 'Le compte {{email}} sera supprimé. Cette action est irréversible.',
      successor: 'Qui gérera {{team}} après vous ?',
      teamGoes:
        'L’équipe {{team}} sera supprimée avec tout son historique, car personne d’autre n’y a de compte.',
      confirm: 'Supprimer le compte',
      done: 'Votre compte a été supprimé.',
    },
  },
  teamMail: {
    intro: {
      reminder: 'Bonjour {{name}}, c’est bientôt l’heure de jouer.',
      nudge: 'Bonjour {{name}}, votre équipe attend de savoir si vous pouvez jouer.',
      cancelled: 'Bonjour {{name}}, voici ce qui est annulé.',
      reinstated: 'Bonjour {{name}}, voici ce qui se jouera finalement.',
      moved: 'Bonjour {{name}}, notez bien le nouvel horaire.',
      newVenue: 'Bonjour {{name}}, notez bien le nouveau lieu.',
      movedUp: 'Bonjour {{name}}, bonne nouvelle.',
      short: 'Bonjour {{name}}, votre équipe est passée sous son effectif minimum.',
    },
    map: 'Ouvrir la carte',
    answer: 'Répondre',
    openApp: 'Ouvrir dans Turnout',
    footnote:
      'Vous recevez cet e-mail en tant que membre de l’équipe {{team}}. Fuseau horaire : {{timeZone}}.',
    unsubscribe: {
      action: 'Désactiver les e-mails d’équipe',
      title: 'Désactiver les e-mails d’équipe ?',
      warning:
        'Vous ne recevrez plus par e-mail les rappels, annulations et changements d’aucune de vos équipes.',
      doneTitle: 'E-mails d’équipe désactivés',
      done: 'Vous pouvez les réactiver dans les Réglages de Turnout.',
      goneTitle: 'Ce lien ne fonctionne plus',
      gone: 'Utilisez le lien d’un e-mail plus récent, ou désactivez les e-mails d’équipe dans les Réglages de Turnout.',
    },
  },
};
