/** A row of a result's `playerStats`. */
export const scored = (member, goals, assists = 0) => ({ membershipId: member.id, goals, assists });

/** Enters a match with its result, for a team from `setUpTeam`. */
export async function play(
  { manager, schedule },
  match,
  [teamScore, opponentScore],
  playerStats = [],
) {
  const { id } = await schedule(match);
  return manager.call('POST', `/matches/${id}/result`, { teamScore, opponentScore, playerStats });
}

export async function confirmFor(manager, match, members) {
  for (const { id: membershipId } of members)
    await manager.call('PUT', `/matches/${match.id}/attendance`, {
      response: 'going',
      membershipId,
    });
}
