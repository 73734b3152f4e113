export { commonIn, useCommon } from './common';
export { defineStrings, type Translate, type Translation } from './define-strings';
export { formatIn, useFormat, type Format } from './format';
export { currentLanguage, LanguageProvider, setLanguage, useLanguage } from './language';
