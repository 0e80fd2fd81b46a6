import { findMember, type TeamState } from '../model/teamState';
import { refuse } from '../refusal';

export const requireMatch = (state: TeamState, id: string) =>
  state.matches[id] ?? refuse('not_found');

export const requireExpense = (state: TeamState, id: string) =>
  state.expenses[id] ?? refuse('not_found');

export const requireMember = (state: TeamState, id: string) =>
  findMember(state, id) ?? refuse('not_found');

/** A membership that a body names in `field`. One of another team is bad input. */
export const namedMember = (state: TeamState, id: string, field: string) =>
  findMember(state, id) ?? refuse('unknown_player', { field });
