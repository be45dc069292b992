import { screen, userEvent } from '@testing-library/react-native';

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names)
    await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openSettings(): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
}
