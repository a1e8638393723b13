import { colors } from '@/constants/theme';

export const STREAK_COLOR = colors.warning;
