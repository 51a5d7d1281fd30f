import { useWindowDimensions } from 'react-native';
import { size } from '@/theme';

export const useWideScreen = () => useWindowDimensions().width >= size.wideScreen;
