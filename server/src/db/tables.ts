import type { User } from '@turnout/core/model/account';
import type { Answer } from '@turnout/core/model/attendance';
import type { Expense } from '@turnout/core/model/expense';
import type { Match, PlayerStat } from '@turnout/core/model/match';
import type { Membership } from '@turnout/core/model/membership';
import type { Team } from '@turnout/core/model/team';
import type { Generated } from 'kysely';

type OfMatch = { teamId: string; matchId: string };

/** The tables as Kysely sees them. A feature adds its own by augmenting this interface. */
export interface Tables {
  users: Pick<User, 'email' | 'displayName' | 'locale' | 'reminderMinutes' | 'createdAt'> & {
    id: Generated<string>;
    emailConfirmed: Generated<boolean>;
    mailEnabled: Generated<boolean>;
    passwordHash: string | null;
  };
  syncEpoch: { epoch: string };
  teams: Team & { revision: Generated<number> };
  memberships: Membership;
  matches: Omit<Match, 'playerStats'>;
  attendance: Required<Answer> & OfMatch;
  playerStats: PlayerStat & OfMatch;
  expenses: Omit<Expense, 'shares'>;
  tombstones: { teamId: string; id: string };
  writeKeys: { userId: string; key: string; teamId: string; createdAt: string };
}
