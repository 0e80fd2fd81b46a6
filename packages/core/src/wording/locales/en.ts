import { errors } from './en/errors';
import { fields } from './en/fields';
import { notifications } from './en/notifications';
import { payments } from './en/payments';
import { reports } from './en/reports';
import { sharing } from './en/sharing';
import { terms } from './en/terms';

export const en = { errors, fields, notifications, payments, reports, sharing, terms };
