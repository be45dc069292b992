import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { SheetHost, SheetOverlay } from '@/components/sheets/SheetHost';

const mockDismiss = jest.fn();

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetModal: () => ({ dismiss: mockDismiss }),
}));

/** The library's mock has no portal, so the overlay is rendered outside the host. */
function buildTree(isSheetOpen: boolean) {
  return (
    <View>
      <SheetHost>
        <Text>Screen</Text>
      </SheetHost>
      <View>
        {isSheetOpen && (
          <SheetOverlay>
            <Text>Sheet</Text>
          </SheetOverlay>
        )}
      </View>
    </View>
  );
}

test('the screen is hidden from a screen reader only while a sheet is open', async () => {
  await render(buildTree(true));
  expect(screen.queryByText('Screen')).toBeNull();

  await screen.rerender(buildTree(false));
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture dismisses the sheet", async () => {
  await render(buildTree(true));
  await fireEvent(screen.getByText('Sheet').parent!, 'accessibilityEscape');

  expect(mockDismiss).toHaveBeenCalledTimes(1);
});
