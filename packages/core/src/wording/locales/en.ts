import { errors } from './en/errors';
import { fields } from './en/fields';
import { terms } from './en/terms';

export const en = { errors, fields, terms };
