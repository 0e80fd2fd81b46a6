import type { Membership } from '@turnout/core/model/membership';
import type { Team } from '@turnout/core/model/team';
import { refuse } from '@turnout/core/refusal';

import type { ChangeListener } from '../teamData/teamWriter';
import { claimUpload, deleteUnusedPictures, pictureIdIn, pictureUrl } from './pictures';

function picturesOf(team: Team, members: (Membership | undefined)[]): string[] {
  return [team.crestUrl, ...members.map(member => member?.photoUrl)].flatMap(url => url ?? []);
}

/** A change may bring in its author's uploads and the team's own pictures. One that loses its last use goes. */
export function trackPictures(publicUrl: string): ChangeListener {
  return async (db, { before, patch, actor }) => {
    const { team = before.team, memberships = [], deleted = [] } = patch;
    const touched = [...memberships.map(({ id }) => id), ...deleted];
    const held = picturesOf(
      before.team,
      touched.map(id => before.memberships[id]),
    );
    const kept = picturesOf(team, memberships);

    for (const url of kept.filter(each => !held.includes(each))) {
      const id = pictureIdIn(url);
      const isOurs = id && url === pictureUrl(publicUrl, id);
      const isClaimed =
        isOurs && actor?.userId && (await claimUpload(db, id, actor.userId, team.id));
      if (!isClaimed)
        refuse('foreign_picture', {
          field: url === patch.team?.crestUrl ? 'crestUrl' : 'photoUrl',
        });
    }

    if (held.some(url => !kept.includes(url))) await deleteUnusedPictures(db, team.id);
  };
}
