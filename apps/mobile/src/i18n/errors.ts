import type { Lang } from '@tavola/domain/text';
import type { FailureCode } from '../data/api-client.ts';
import { getLanguage, useLanguage } from './language.ts';

/** Keyed by every code, so a new one in the contract does not compile until it is translated. */
const messages: Record<FailureCode, Record<Lang, string>> = {
  // No usable answer
  offline: {
    en: 'No connection. Check your network and try again.',
    ja: '接続できません。通信環境を確認して、もう一度お試しください。',
  },
  timeout: {
    en: 'The server took too long to answer. Try again.',
    ja: 'サーバーから応答がありません。もう一度お試しください。',
  },
  bad_response: {
    en: 'The answer could not be read. Check your network, or update the app.',
    ja: 'データを読み込めませんでした。通信環境を確認するか、アプリを更新してください。',
  },
  // Any route
  invalid_request: {
    en: 'Something in that isn’t right. Check it and try again.',
    ja: '入力内容に誤りがあります。確認してもう一度お試しください。',
  },
  unauthorized: { en: 'Please sign in again.', ja: 'もう一度ログインしてください。' },
  not_found: {
    en: 'That could not be found. It may have been deleted.',
    ja: '見つかりませんでした。削除された可能性があります。',
  },
  conflict: {
    en: 'That was changed in the meantime. Try again.',
    ja: '内容がすでに変更されています。もう一度お試しください。',
  },
  payload_too_large: { en: 'That is too much to send at once.', ja: 'データが大きすぎて送信できません。' },
  rate_limited: {
    en: 'Too many tries. Wait a minute and try again.',
    ja: '操作が集中しています。1分ほど待ってからお試しください。',
  },
  unavailable: {
    en: 'Tavola is unavailable right now. Try again shortly.',
    ja: 'ただいまご利用いただけません。しばらくしてからお試しください。',
  },
  internal: {
    en: 'Something went wrong on our side. Try again shortly.',
    ja: 'サーバーで問題が発生しました。しばらくしてからお試しください。',
  },
  // Accounts
  // Lists
  // Coaching
  // Billing
};

export function errorMessage(code: FailureCode, lang: Lang = getLanguage()): string {
  return messages[code][lang];
}

export function useErrorMessage(): (code: FailureCode) => string {
  const lang = useLanguage();
  return (code) => errorMessage(code, lang);
}
