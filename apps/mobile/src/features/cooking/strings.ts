import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('cooking', {
  en: {
    start: 'Timer: {{duration}}',
    stop: 'Stop the timer for {{name}}',
    over: 'Time’s up',
    keepOpen: 'Timer started. It is silent, so keep Tavola in view.',
  },
  ja: {
    start: 'タイマー {{duration}}',
    stop: '{{name}}のタイマーを止める',
    over: '時間です',
    keepOpen: 'タイマーを開始しました。音は鳴らないので、画面を開いたままにしてください。',
  },
});
