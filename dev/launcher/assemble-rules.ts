import { readdirSync, readFileSync, watch, writeFileSync } from 'node:fs';
import { fromRoot } from '../../scripts/lib/paths';

function write(): void {
  const parts = readdirSync(fromRoot('rules'))
    .filter((name) => name.endsWith('.rules'))
    .map((name) => readFileSync(fromRoot('rules', name), 'utf8'));
  const body = parts.join('\n').replace(/^(?=.)/gm, '    ');
  const head =
    "rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n";
  writeFileSync(fromRoot('firestore.rules'), `${head}${body}  }\n}\n`);
}

/** Joins each subject's rules into firestore.rules, and again whenever one changes. */
export function assembleRules(): void {
  write();
  watch(fromRoot('rules'), write).unref();
}
