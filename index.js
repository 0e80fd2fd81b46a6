import { registerApp } from '@ui/app/registerApp';

export { registerApp };
