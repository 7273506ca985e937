import type { ColorName } from '@/constants/theme';
import type { IconName } from '../common/Icon';

export type Verdict = 'correct' | 'incorrect';

interface VerdictStyle {
  icon: IconName;
  text: ColorName;
  border: ColorName;
  tint: ColorName;
}

export const VERDICT_STYLES: Record<Verdict, VerdictStyle> = {
  correct: {
    icon: 'checkmark-circle',
    text: 'successText',
    border: 'success',
    tint: 'successTint',
  },
  incorrect: { icon: 'close-circle', text: 'dangerText', border: 'danger', tint: 'dangerTint' },
};
