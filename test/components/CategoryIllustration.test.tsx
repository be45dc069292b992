import { render, screen } from '@testing-library/react-native';

import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import { getScene } from '@/components/illustrations/getScene';
import { CATEGORIES } from '@/lib/permits/category';

const MAX_LAYER_COUNT = 36;

describe.each(CATEGORIES)('%s', (category) => {
  test('renders natively, hidden from screen readers', async () => {
    await render(<CategoryIllustration category={category} />);

    expect(screen.queryByTestId('category-illustration')).toBeNull();
    expect(
      screen.getByTestId('category-illustration', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  // The native path parsers throw on text that a browser ignores, such as NaN.
  test('has only valid path data', () => {
    for (const { path } of getScene(category).layers) {
      expect(path).toMatch(/^M[MLHVCQTAZmlhvcqtaz\d .-]+$/);
    }
  });

  test('stays within the layer budget', () => {
    expect(getScene(category).layers.length).toBeLessThanOrEqual(MAX_LAYER_COUNT);
  });
});
