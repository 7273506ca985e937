import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { createTestServices } from './testServices';

/** Renders the whole app and waits for its first screen. */
export async function launchApp(services = createTestServices()) {
  render(<App services={services} />);
  await screen.findByLabelText(/^(Favorites|Favoris)$/);
  return services;
}

/** Drops everything in memory and launches again on the same device. */
export async function restartApp(services: ReturnType<typeof createTestServices>) {
  screen.unmount();
  await launchApp(services);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(element: Parameters<typeof userEvent.press>[0]) {
  await userEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function pressSwitch(name: string) {
  await pressElement(await screen.findByRole('switch', { name }));
}

/** A tab's role differs by platform, so it is found by its label. */
export async function openTab(label: string) {
  await pressElement(await screen.findByLabelText(label));
}
