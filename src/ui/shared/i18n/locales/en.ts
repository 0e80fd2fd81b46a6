import { auth } from './en/auth';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { expenses } from './en/expenses';
import { flyers } from './en/flyers';
import { home } from './en/home';
import { imports } from './en/imports';
import { matches } from './en/matches';
import { premium } from './en/premium';
import { reminders } from './en/reminders';
import { results } from './en/results';
import { roster } from './en/roster';
import { settings } from './en/settings';
import { stats } from './en/stats';
import { sync } from './en/sync';
import { teams } from './en/teams';

export const en = {
  auth,
  calendar,
  common,
  expenses,
  flyers,
  home,
  imports,
  matches,
  premium,
  reminders,
  results,
  roster,
  settings,
  stats,
  sync,
  teams,
};
