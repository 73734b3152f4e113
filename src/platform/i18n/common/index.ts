import { defineStrings } from '../define-strings';
import { en } from './en';
import { id } from './id';
import { ms } from './ms';

export const [useCommon, commonIn] = defineStrings('common', { en, ms, id });
