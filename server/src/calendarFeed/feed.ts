import { appLinkUrl } from '@turnout/core/appLinks';
import type { User } from '@turnout/core/model/account';
import { standingOf } from '@turnout/core/model/attendance';
import { endOf } from '@turnout/core/model/match';
import { remindersFor } from '@turnout/core/reminders/plan';
import { mapsLink } from '@turnout/core/schedule/mapsLink';
import { DAY, shift } from '@turnout/core/time/instants';
import {
  ICalAlarmType,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import { memberAnswer } from '../teamData/memberAnswer';
import { translator } from '../translator';
import { calendarText } from './calendarText';

type Subscriber = Pick<User, 'id' | 'locale' | 'reminderMinutes'>;

const PAST_KEPT = 90 * DAY;
const MAX_EVENTS = 500;

/** Those to come first, so that the limit cuts off the oldest. */
function matchesOf(db: Database, userId: string, now: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .innerJoin('matches', 'matches.teamId', 'teams.id')
    .selectAll('matches')
    .select(['teams.name', 'timeZone', memberAnswer])
    .where('userId', '=', userId)
    .where('active', 'is', true)
    .where('startsAt', '>', shift(now, -PAST_KEPT))
    .orderBy(sql`starts_at < ${shift(now, -DAY)}, abs(extract(epoch FROM starts_at - ${now}))`)
    .limit(MAX_EVENTS)
    .execute();
}

export async function calendarOf({ db, clock, settings }: Dependencies, user: Subscriber) {
  const t = translator.getFixedT(user.locale, ['calendarFeed', 'terms', 'notifications']);
  const now = clock();
  const matches = await matchesOf(db, user.id, now);

  const events = matches.map((match): ICalEventData => {
    const { id, sequence, venueName, lat, lng } = match;
    const fixture = t('terms:fixture', { team: match.name, opponent: match.opponent });
    const standing = standingOf(match.answer ?? undefined);
    const isCancelled = match.status === 'cancelled';
    const isExpected = remindersFor(match, { ...user, standing }).length > 0;
    const geo = lat !== null && lng !== null ? { lat, lon: lng } : undefined;
    const map = mapsLink(match);
    const description = [
      t('answer', { standing: t(`terms:standing.${standing}`) }),
      match.notes,
      map && t('map', { url: map }),
    ];
    return {
      id,
      sequence,
      stamp: now,
      start: match.startsAt,
      end: endOf(match),
      // Many calendars ignore an event's status.
      summary: isCancelled ? t('notifications:title.cancelled', { fixture }) : fixture,
      status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      transparency: isExpected ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
      location: venueName ? { title: venueName, geo } : geo && { geo },
      description: description.filter(Boolean).join('\n'),
      url: appLinkUrl(settings.PUBLIC_URL, { kind: 'match', value: id }),
      alarms: isExpected
        ? [{ type: ICalAlarmType.display, trigger: user.reminderMinutes * 60 }]
        : [],
    };
  });

  return calendarText(events);
}
