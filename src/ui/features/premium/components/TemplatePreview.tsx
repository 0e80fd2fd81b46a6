import { rosterOf } from '@turnout/core/model/membership';
import type { TeamState } from '@turnout/core/model/teamState';
import { comingMatches } from '@turnout/core/schedule/phase';
import { finishedMatches } from '@turnout/core/stats/record';
import { DAY, shift } from '@turnout/core/time/instants';
import type { FlyerSize } from '@ui/shared/flyers/canvas';
import { subjectOf, type FlyerMatch, type Subject } from '@ui/shared/flyers/content/subject';
import { useFlyerContent } from '@ui/shared/flyers/content/useFlyerContent';
import { Flyer } from '@ui/shared/flyers/Flyer';
import type { FlyerTemplate, FlyerType } from '@ui/shared/flyers/template';
import { useNow } from '@ui/shared/hooks/useNow';
import { useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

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
  const state = useWholeTeam();
  const [openedAt] = useState(useNow());
  const subject = useMemo(
    () => showcaseOf(state, template.type, openedAt, t('art.anyOpponent')),
    [state, template.type, openedAt, t],
  );
  return <Flyer template={template} content={useFlyerContent(subject)} size={size} width={width} />;
}
