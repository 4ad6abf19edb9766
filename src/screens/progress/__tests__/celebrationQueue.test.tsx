import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createTestDevice, saveGoal } from '../../../../test/createTestDevice';
import { advanceTime } from '../../../../test/renderApp';
import { App } from '../../../App';
import { useStores } from '../../../hooks/useStores';

async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

/** Unlocks an achievement while a sheet is open. No control is reachable then, so the goal is saved directly. */
async function unlockBehindSheet() {
  const device = createTestDevice();
  await device.seed('no-goals');
  const receiveStores = jest.fn();

  function StoresProbe({ children }) {
    const stores = useStores();
    useEffect(() => void receiveStores(stores), [stores]);
    return children;
  }

  await render(<App services={device.services} Wrapper={StoresProbe} />);
  await advanceTime();
  await press('Progress', 'tab');
  await press(/^100 days/);
  await act(() => void saveGoal(receiveStores.mock.lastCall[0]));
  await advanceTime();
  return device;
}

describe('a celebration behind another overlay', () => {
  it('shows once that overlay closes', async () => {
    await unlockBehindSheet();
    expect(screen.queryByText('Achievement unlocked')).toBeNull();
    await press('Close');
    expect(screen.getByText('Achievement unlocked')).toBeOnTheScreen();
  });

  it('shows at the next launch when the app is closed first', async () => {
    const { services } = await unlockBehindSheet();
    await screen.unmount();
    await render(<App services={services} />);
    await advanceTime();
    expect(screen.getByText('Achievement unlocked')).toBeOnTheScreen();
  });
});
