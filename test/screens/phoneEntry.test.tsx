import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('the phone’s own entry point reaches Home', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root />);

  expect(name).toBe('main');
  expect(await screen.findByText('No rotation sets yet', {}, { timeout: 60_000 })).toBeVisible();
  expect(screen.getAllByRole('tab')).toHaveLength(4);
});
