import { appLinkUrl } from '@turnout/core/appLinks';
import type { User } from '@turnout/core/model/account';
import type { Team } from '@turnout/core/model/team';
import type { Bulletin, Notice } from '@turnout/core/reminders/news';
import { noticeTexts } from '@turnout/core/reminders/texts';
import { mapsLink } from '@turnout/core/schedule/mapsLink';

import type { Letter } from '../mail/letter';
import { translator } from '../translator';

type Setting = {
  team: Team;
  reader: Pick<User, 'displayName' | 'locale'>;
  urls: { server: string; unsubscribe: string; answer?: string };
};

export function teamLetter(bulletin: Bulletin, { team, reader, urls }: Setting): Letter {
  const t = translator.getFixedT(reader.locale, 'teamMail');
  const texts = noticeTexts(team, reader);
  const [{ kind, match }] = bulletin;

  function panel(notice: Notice) {
    const { startsAt, venueName, notes } = notice.match;
    const isOn = kind !== 'cancelled';
    const url = isOn && mapsLink(notice.match);
    const fixture = texts.fixture(notice.match);
    return {
      heading: texts.kickOff(startsAt),
      lines: [fixture, venueName, isOn && notes, texts.remark(notice)].flatMap(line => line || []),
      link: url ? { label: t('map'), url } : undefined,
    };
  }

  return {
    locale: reader.locale,
    subject: texts.title(bulletin),
    paragraphs: [t(`intro.${kind}`, { name: reader.displayName })],
    panels: bulletin.map(panel),
    actions: [
      urls.answer
        ? { label: t('answer'), url: urls.answer }
        : { label: t('openApp'), url: appLinkUrl(urls.server, { kind: 'match', value: match.id }) },
    ],
    footnote: t('footnote', { team: team.name, timeZone: team.timeZone }),
    unsubscribe: { label: t('unsubscribe.action'), url: urls.unsubscribe },
  };
}
