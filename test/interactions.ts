import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './fake-phone';

export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

/** Also runs the chain of requests and renders that the press starts. */
export async function pressElementAndWait(role: string, name: string | RegExp) {
  await pressElement(role, name);
  await advanceTime(100);
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(0);
}

export async function typeEssay(text: string) {
  fireEvent.press(await screen.findByRole('tab', { name: 'Your answer' }));
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  await advanceTime(0);
}

export async function recordTake(durationMs: number, startLabel = 'Start recording') {
  await pressButton(startLabel);
  await advanceTime(durationMs);
  await pressButton('Stop recording');
}
