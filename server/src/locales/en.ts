import { accountMail } from './en/accountMail';
import { answerPage } from './en/answerPage';
import { appLinkPages } from './en/appLinkPages';
import { calendarFeed } from './en/calendarFeed';
import { errorPage } from './en/errorPage';
import { publicPages } from './en/publicPages';
import { teamMail } from './en/teamMail';

export const en = {
  accountMail,
  answerPage,
  appLinkPages,
  calendarFeed,
  errorPage,
  publicPages,
  teamMail,
};
