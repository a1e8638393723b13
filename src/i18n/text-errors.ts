import { i18n } from './i18n';

/** Fields report excess length instead of setting `maxLength`, which truncates a paste silently. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = text.length - maxLength;
  return excessLength > 0
    ? i18n.t('common.textTooLong', { count: excessLength, limit: maxLength })
    : undefined;
}

export function getNameError(name: string, maxLength: number): string | undefined {
  return name === '' ? i18n.t('common.nameRequired') : getLengthError(name, maxLength);
}
