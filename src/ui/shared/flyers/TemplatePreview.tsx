import { rosterOf } from '@turnout/core/model/membership';
import type { TeamState } from '@turnout/core/model/teamState';
import { comingMatches } from '@turnout/core/schedule/phase';
import { finishedMatches } from '@turnout/core/stats/record';
import { DAY, shift } from '@turnout/core/time/instants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../hooks/useNow';
import { useTeamState } from '../hooks/useTeam';
import type { FlyerSize } from './canvas';
import { subjectOf, type FlyerMatch, type Subject } from './content/subject';
import { useFlyerContent } from './content/useFlyerContent';
import { Flyer } from './Flyer';
import type { FlyerTemplate, FlyerType } from './template';

function imaginedMatch(opponent: string, now: string): FlyerMatch {
  return {
    id: '',
    opponent,
    startsAt: shift(`${now.slice(0, 13)}:00:00.000Z`, 7 * DAY),
    venueName: '',
    isHome: true,
    teamScore: 3,
    opponentScore: 1,
    playerStats: [],
    playerOfMatchId: null,
  };
}

function showcaseOf(state: TeamState, type: FlyerType, now: string, anyOpponent: string): Subject {
  const [match = imaginedMatch(anyOpponent, now)] =
    type === 'result' ? finishedMatches(state) : comingMatches(Object.values(state.matches), now);
  const subject = subjectOf(state, match);
  return subject.confirmed.length > 0
    ? subject
    : { ...subject, confirmed: rosterOf(state.memberships) };
}

type TemplatePreviewProps = { template: FlyerTemplate; width: number; size?: FlyerSize };

/** A template with the open team's next match or last result, or with an imagined one if it has none. */
export function TemplatePreview({ template, width, size = 'post' }: TemplatePreviewProps) {
  const { t } = useTranslation('flyers');
  const state = useTeamState(whole => whole);
  const [openedAt] = useState(useNow());
  const subject = useMemo(
    () => showcaseOf(state, template.type, openedAt, t('art.anyOpponent')),
    [state, template.type, openedAt, t],
  );
  return <Flyer template={template} content={useFlyerContent(subject)} size={size} width={width} />;
}
