import { render } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { advanceTime } from '../../../test/renderApp';
import { App } from '../../App';

/** Renders `content` inside the app's providers, in place of its screens. */
export async function renderInApp(content) {
  await render(<App services={createTestDevice().services} Wrapper={() => content} />);
  await advanceTime();
}
