/** Starts or ends a team's Premium on the server, with no store involved. */
export const setPremium = (server, team, premiumUntil) =>
  server.teams.transaction(async ({ open }) => {
    const { state, save } = await open(team.id);
    await save({ team: { ...state.team, premiumUntil } });
  });
