import type { Membership } from '@turnout/core/model/membership';
import type { Team } from '@turnout/core/model/team';
import { refuse } from '@turnout/core/refusal';

import type { ChangeListener } from '../teamData/teamWriter';
import { claimUpload, pictureIdIn, pictureUrl } from './pictures';

function picturesOf(team: Team, members: (Membership | undefined)[]): string[] {
  return [team.crestUrl, ...members.map(member => member?.photoUrl)].flatMap(url => url ?? []);
}

/**
 * An upload serves as one crest or photo: a change may bring in only an unused one of its author's,
 * and a picture that it lets go of is deleted.
 */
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

    const dropped = held.filter(url => !kept.includes(url)).flatMap(url => pictureIdIn(url) ?? []);
    if (dropped.length > 0) await db.deleteFrom('pictures').where('id', 'in', dropped).execute();
  };
}
