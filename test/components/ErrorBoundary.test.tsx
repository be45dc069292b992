import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';

test('a screen that failed to render can be mounted again', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function FailingScreen() {
    if (isFailing) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  isFailing = false;
  await userEvent.press(screen.getByRole('button', { name: 'Back to Today' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
