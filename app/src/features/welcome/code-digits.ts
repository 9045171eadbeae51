import { EMAIL_CODE_LENGTH } from '@dawnline/core/api/accounts';

const WHOLE_CODE = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

/** The code in what was typed or pasted, which may be a whole line of the email. */
export function codeDigits(text: string): string {
  const plain = text.normalize('NFKC');
  return WHOLE_CODE.exec(plain)?.[0] ?? plain.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
