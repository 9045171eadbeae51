import { failureCode } from '@/data/api/api-error';
import { errors } from './en/errors';
import { i18n } from './i18n';

function isWorded(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

export function codeMessage(code: string): string {
  return i18n.t(`errors.${isWorded(code) ? code : 'unexpected'}`);
}

/** What to tell the user about anything that a call or a save threw. */
export function errorMessage(error: unknown): string {
  return codeMessage(failureCode(error));
}
