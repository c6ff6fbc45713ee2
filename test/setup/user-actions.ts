import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

type Name = string | RegExp;

/** Runs the timers and promises that are due within `durationMs`, and the renders that they cause. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the one accessible element with `role` and `name`. */
export async function press(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** `date` is `YYYY-MM-DD`. */
export async function pickDate(date: string) {
  await press(/^Date, /);
  await enterText('Pick a date', date);
}

/** `time` is `HH:mm`. */
export async function pickTime(time: string) {
  await press(/^Time, /);
  await enterText('Pick a time', time);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTimers();
}

/** Opens Habit Detail from Home. */
export async function openHabit(name = 'Vaping') {
  await press(new RegExp(`^${name}, Grade`));
}

/** Presses twice before the first press has been processed. */
export async function doublePress(name: Name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTimers();
}
