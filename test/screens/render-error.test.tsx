import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fake-services';
import { renderHabitDetail } from '../setup/render-app';
import { press } from '../setup/user-actions';

beforeEach(async () => {
  const services = createFakeServices();
  services.DateTimePicker = () => {
    throw new Error('Injected render error');
  };
  await renderHabitDetail({}, {}, { services });
  await press('Log reset');

  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => undefined);
  await press(/^Date, /);
  console.error.mockClear();
});

it('shows the recovery screen', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to Home with the data intact', async () => {
  await press('Back to Home');

  expect(screen.getByRole('timer')).toHaveAccessibleName('10 days clean');
});
