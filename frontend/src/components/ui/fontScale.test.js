import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useWrappingStyle } from './fontScale';

test.each([
  [1, 100],
  [1.25, 125],
  [3, 150],
])(
  'at the system font scale %d, 100 points of text reserve %i',
  async (fontScale, expectedBasis) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    const { result } = await renderHook(() => useWrappingStyle(100));

    expect(result.current.flexBasis).toBe(expectedBasis);
  },
);
