import { accountMail } from './en/accountMail';
import { answerPage } from './en/answerPage';
import { calendarFeed } from './en/calendarFeed';
import { publicPages } from './en/publicPages';
import { teamMail } from './en/teamMail';

export const en = { accountMail, answerPage, calendarFeed, publicPages, teamMail };
