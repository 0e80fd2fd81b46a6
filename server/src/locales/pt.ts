import type { en } from './en';

export const pt: typeof en = {
  accountMail: {
    signIn: {
      subject: 'Entre no Turnout',
      text: 'Digite este código no app ou abra o link no celular. Ele vale uma única vez, por 10 minutos.',
      action: 'Entrar',
      footnote: 'Se você não fez este pedido, ignore. Não passe o código nem o link a ninguém.',
    },
    confirmEmail: {
      subject: 'Confirme seu e-mail no Turnout',
      text: 'Para receber lembretes e cancelamentos de jogos por e-mail, abra Ajustes no Turnout, toque em “Confirme seu e-mail” e digite este código. Ele vale por 24 horas.',
      footnote:
        'Se você não se cadastrou no Turnout, ignore este e-mail. Não passe o código a ninguém.',
    },
    deleteAccount: {
      subject: 'Exclua sua conta do Turnout',
      text: 'Digite este código na página em que você pediu a exclusão da conta. Ele vale por 10 minutos.',
      footnote:
        'Se você não fez este pedido, ignore e sua conta será mantida. Não passe o código a ninguém.',
    },
  },
  answerPage: {
    greeting: 'Oi, {{name}}! Vai jogar? Avise o time com um toque.',
    noMatchTitle: 'Nenhum jogo marcado',
    noMatch: 'Guarde este link, {{name}}. Os novos jogos vão aparecer aqui.',
    map: 'Mapa',
    saved: {
      going: 'Você confirmou presença.',
      waiting: 'O jogo está lotado. Você é o número {{place}} da lista de espera.',
      notGoing: 'Você não vai.',
    },
    moved: 'Este jogo foi remarcado. Responda de novo.',
    footnote: 'Este link responde por você, então não o compartilhe. Fuso horário: {{timeZone}}.',
    goneTitle: 'Este link não funciona mais',
    gone: 'Peça um novo ao organizador do time.',
  },
  appLinkPages: {
    join: {
      title: 'Você tem um convite para um time',
      message:
        'Abra este convite no Turnout, ou toque em “Entrar no time” no app e digite este código.',
    },
    signIn: {
      title: 'Entre no Turnout',
      message: 'Abra este link no celular que tem o Turnout ou digite no app o código do e-mail.',
    },
    match: { title: 'Veja este jogo', message: 'Abra no Turnout para responder e ver quem vai.' },
    open: 'Abrir o Turnout',
    appStore: 'Baixar na App Store',
    playStore: 'Disponível no Google Play',
  },
  calendarFeed: { answer: 'Sua resposta: {{standing}}', map: 'Mapa: {{url}}' },
  errorPage: {
    title: 'Não deu certo',
    notFound: 'Confira se o link está completo ou peça um novo.',
    badRequest: 'Volte, recarregue a página e tente de novo.',
  },
  publicPages: {
    operator: 'Este serviço é operado por {{name}}.',
    contact: 'Dúvidas e solicitações:',
    privacy: {
      title: 'Política de privacidade',
      sections: {
        account: {
          heading: 'O que guardamos sobre você',
          text: 'Seu e-mail, nome, idioma e ajustes de lembretes, sua senha em um formato que não pode ser lido e suas sessões com os respectivos tokens de notificação. Se você assinar o Premium, guardamos a referência da compra fornecida pela loja e nunca vemos como você pagou.',
        },
        team: {
          heading: 'O que seu time vê',
          text: 'Os membros veem o elenco com as fotos, os jogos, as respostas, os resultados e as despesas. Eles nunca veem seu e-mail. Quem tiver um link pessoal de resposta ou um link de agenda vê os jogos que ele mostra.',
        },
        use: {
          heading: 'Para que usamos os dados',
          text: 'Só para o Turnout funcionar para você e seus times. Não vendemos os dados nem criamos perfis com eles. Nosso provedor de e-mail entrega nossas mensagens, e a Apple ou o Google confirma as compras. Os e-mails do time podem ser desativados em Ajustes. Se sua versão do app exibe anúncios, não repassamos ao provedor deles nada da sua conta nem dos seus times.',
        },
        phone: {
          heading: 'No seu celular',
          text: 'O app guarda uma cópia dos seus times para funcionar offline e a remove quando você sai da conta. Ele não acessa sua localização nem seus contatos. Os dados de localização são removidos das fotos enviadas. As artes são criadas no celular e não são enviadas ao servidor.',
        },
        deletion: {
          heading: 'Por quanto tempo guardamos',
          text: 'Até você excluir sua conta. Isso remove na hora seu e-mail, fotos e sessões. Seu nome continua no histórico dos times como foi digitado. Os backups mantêm dados antigos até serem substituídos.',
        },
        rights: {
          heading: 'Seus direitos',
          text: 'Você pode corrigir seus dados e excluir sua conta diretamente. Também pode nos pedir uma cópia dos dados, opor-se ao uso deles e reclamar à autoridade de proteção de dados.',
        },
      },
    },
    terms: {
      title: 'Termos de uso',
      sections: {
        service: {
          heading: 'O serviço',
          text: 'O Turnout ajuda times amadores a planejar jogos e manter seus registros. Trabalhamos para mantê-lo no ar, mas não podemos garantir que ele funcione sempre nem que todo lembrete chegue. Nenhum dinheiro passa pelo Turnout: ele só anota quem pagou.',
        },
        content: {
          heading: 'O que você adiciona',
          text: 'Continua sendo seu. Você nos autoriza a guardar esse conteúdo e mostrá-lo ao seu time. Só adicione nomes e fotos de outras pessoas com o consentimento delas, ou dos pais, no caso de menores. Não adicione nada ilegal ou ofensivo.',
        },
        premium: {
          heading: 'Premium',
          text: 'O Premium é uma assinatura para um time, comprada na App Store ou no Google Play. Ela se renova até você cancelar nessa loja, que também cuida dos reembolsos. Excluir sua conta ou seu time não cancela a assinatura.',
        },
        ending: {
          heading: 'Encerramento',
          text: 'Você pode excluir sua conta a qualquer momento. Podemos encerrar uma conta que viole estes termos. Nada aqui limita os direitos que a lei garante a você como consumidor.',
        },
      },
    },
    deletion: {
      title: 'Exclua sua conta',
      effects:
        'Seu e-mail, fotos e sessões são removidos, e você sai dos seus times. Seu nome continua no histórico deles.',
      subscription: 'Se você paga o Premium, cancele também na App Store ou no Google Play.',
      email: 'E-mail',
      sendCode: 'Receber código por e-mail',
      sent: 'Se {{email}} tiver uma conta, um código está a caminho. Ele vale por 10 minutos.',
      code: 'Código',
      continue: 'Continuar',
      startAgain: 'Pedir novo código',
      lastStep: 'Isso exclui a conta de {{email}}. Não é possível desfazer.',
      successor: '{{team}}: quem assume no seu lugar?',
      teamGoes:
        'O time {{team}} será excluído com todo o histórico, pois ninguém mais nele tem conta.',
      confirm: 'Excluir conta',
      done: 'Sua conta foi excluída.',
    },
  },
  teamMail: {
    intro: {
      reminder: 'Oi, {{name}}! Está quase na hora de jogar.',
      nudge: 'Oi, {{name}}! Seu time quer saber se você vai jogar.',
      cancelled: 'Oi, {{name}}. Houve um cancelamento:',
      reinstated: 'Oi, {{name}}! No fim das contas, vai ter jogo:',
      moved: 'Oi, {{name}}! Atenção ao novo horário.',
      newVenue: 'Oi, {{name}}! Atenção ao novo local.',
      movedUp: 'Oi, {{name}}! Boa notícia.',
      short: 'Oi, {{name}}. Seu time ficou abaixo do mínimo de jogadores.',
    },
    map: 'Abrir o mapa',
    answer: 'Responder agora',
    openApp: 'Abrir no Turnout',
    footnote:
      'Você recebe este e-mail por fazer parte do time {{team}}. Fuso horário: {{timeZone}}.',
    unsubscribe: {
      action: 'Desativar e-mails do time',
      title: 'Desativar e-mails do time?',
      warning:
        'Você não receberá mais e-mails de lembretes, cancelamentos ou alterações de nenhum dos seus times.',
      doneTitle: 'E-mails do time desativados',
      done: 'Você pode reativá-los no Turnout, em Ajustes.',
      goneTitle: 'Este link não funciona mais',
      gone: 'Use o link de um e-mail mais recente ou desative os e-mails do time no Turnout, em Ajustes.',
    },
  },
};
