export { commonIn, useCommon } from './common';
export { defineStrings, type Translate, type Translation } from './define-strings';
export { formatIn, useFormat, type Format } from './format';
export { currentLanguage, setLanguage, useLanguage } from './language';
