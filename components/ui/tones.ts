import type { ColorToken } from '~/constants/colors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { color: ColorToken; backgroundClass: string }> = {
  neutral: { color: 'text', backgroundClass: 'bg-track' },
  primary: { color: 'primaryText', backgroundClass: 'bg-primaryTint' },
  success: { color: 'success', backgroundClass: 'bg-successTint' },
  warning: { color: 'warning', backgroundClass: 'bg-warningTint' },
  danger: { color: 'danger', backgroundClass: 'bg-dangerTint' },
};
