import { z } from 'zod';

import { describeIssue } from './wording/describeIssue';
import type { errors } from './wording/locales/en/errors';
import { sharedTranslator } from './wording/translator';

export type RefusalCode = keyof typeof errors;

const STATUS: Record<RefusalCode, number> = {
  bad_request: 400,
  signed_out: 401,
  wrong_credentials: 401,
  code_invalid: 401,
  premium_required: 402,
  managers_only: 403,
  removed_from_team: 403,
  wrong_password: 403,
  not_found: 404,
  code_not_found: 404,
  overtaken: 409,
  id_taken: 409,
  email_taken: 409,
  rsvp_locked: 409,
  not_waiting: 409,
  match_cancelled: 409,
  match_finished: 409,
  match_not_open: 409,
  last_manager: 409,
  manager_needs_account: 409,
  member_left: 409,
  two_accounts: 409,
  currency_in_use: 409,
  nudged_recently: 409,
  purchase_in_use: 409,
  purchase_not_yours: 409,
  body_too_large: 413,
  file_too_large: 413,
  unpacked_too_large: 413,
  invalid_input: 422,
  wrong_code: 422,
  unknown_player: 422,
  unknown_match: 422,
  player_twice: 422,
  goals_exceed_score: 422,
  whole_amounts_only: 422,
  not_sharing: 422,
  too_many_teams: 422,
  too_many_memberships: 422,
  too_many_matches: 422,
  too_many_expenses: 422,
  foreign_picture: 422,
  not_a_picture: 422,
  too_many_pixels: 422,
  too_many_rows: 422,
  file_empty: 422,
  file_type_unknown: 422,
  file_damaged: 422,
  quote_unclosed: 422,
  link_not_file: 422,
  schedule_without_dates: 422,
  schedule_without_teams: 422,
  receipt_invalid: 422,
  purchase_inactive: 422,
  store_not_set_up: 422,
  too_many_requests: 429,
  server_error: 500,
  try_again: 503,
  store_unavailable: 503,
  // These arise on the phone.
  offline: 503,
  storage_failed: 507,
  outbox_full: 507,
  outbox_unreadable: 507,
};

export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type RefusalBody = z.infer<typeof refusalBody>;

/**
 * A coded "no". The app translates `code` with `params`. The message is for programmers: it is
 * English, and names any `field` at fault.
 */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly params: RefusalBody['params'];
  readonly status: number;

  constructor(code: RefusalCode, params?: RefusalBody['params']) {
    const text = sharedTranslator.t(code, { ns: 'errors', replace: params });
    super(params?.field ? `${params.field}: ${text}` : text);
    this.code = code;
    this.params = params;
    this.status = STATUS[code];
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, ...(this.params && { params: this.params }) };
  }
}

export function refuse(code: RefusalCode, params?: RefusalBody['params']): never {
  throw new Refusal(code, params);
}

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(STATUS, code);
}

const fieldsInEnglish = sharedTranslator.getFixedT('en', 'fields');
const MAX_ISSUES_NAMED = 5;

/** A second parse, since wording the issues slows down parsing good input too. */
function describeFaults(schema: z.ZodType, input: unknown): string {
  const { error } = schema.safeParse(input, {
    error: issue => describeIssue(issue, fieldsInEnglish),
  });
  const issues = error?.issues.slice(0, MAX_ISSUES_NAMED) ?? [];
  return issues.map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`).join('; ');
}

/** Parses input, or refuses with a message that names each bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  return result.success
    ? result.data
    : refuse('invalid_input', { details: describeFaults(schema, input) });
}
