import { defineStrings } from '@/platform/i18n';
import { en } from './en';
import { id } from './id';
import { ms } from './ms';

export const [useStrings, getStrings] = defineStrings('trip', { en, ms, id });
