import type { Draft } from '@data/sync/writer';
import type { ImportedMatch, ImportPreview, MatchUpdate } from '@turnout/core/imports/preview';

/** What the manager wants done with a match of the preview. */
export type Decision = { isTaken: boolean; isAnotherMatch: boolean };
export type Decisions = ReadonlyMap<ImportedMatch, Decision>;

/** A file with nothing else in common with the calendar is likelier another competition than news. */
export function firstDecisions({ matches, updates, unchanged }: ImportPreview): Decisions {
  const isKnownFile =
    unchanged.length > 0 || updates.some(({ isSure }) => isSure) || matches.length === 0;
  const decisions = new Map<ImportedMatch, Decision>();
  for (const match of matches) decisions.set(match, { isTaken: true, isAnotherMatch: true });
  for (const { match, kind, isSure } of updates) {
    const isAnotherMatch = !isSure && !isKnownFile && kind === 'move';
    decisions.set(match, { isTaken: true, isAnotherMatch });
  }
  return decisions;
}

function resultDrafts(id: string, { teamScore, opponentScore }: ImportedMatch): Draft[] {
  if (teamScore === undefined || opponentScore === undefined) return [];
  return [{ kind: 'recordResult', id, body: { teamScore, opponentScore } }];
}

function updateDrafts({ kind, matchId: id, was, changes, match }: MatchUpdate): Draft[] {
  if (kind === 'cancel') return [{ kind: 'cancelMatch', id, body: {} }];
  // The old pin would lead to the old venue.
  const isElsewhere = changes.venueName && was.venueName;
  const body = isElsewhere ? { ...changes, lat: null, lng: null, mapUrl: null } : changes;
  const edit: Draft[] = Object.keys(body).length > 0 ? [{ kind: 'editMatch', id, body }] : [];
  return [...edit, ...resultDrafts(id, match)];
}

/** The writes that carry the decisions out: a group for each match. */
export function draftsFor({ updates }: ImportPreview, decisions: Decisions, newId: () => string) {
  const updateOf = new Map(updates.map(update => [update.match, update]));
  return [...decisions]
    .filter(([, { isTaken }]) => isTaken)
    .map(([match, { isAnotherMatch }]): Draft[] => {
      const update = updateOf.get(match);
      if (update && !isAnotherMatch) return updateDrafts(update);
      const id = newId();
      return [{ kind: 'createMatch', id, body: match }, ...resultDrafts(id, match)];
    });
}
