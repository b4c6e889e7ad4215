import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW } from '@/styles/theme';

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;
