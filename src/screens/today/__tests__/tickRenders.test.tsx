import { renderApp } from '../../../../test/renderApp';

// Every visible part of the app renders AppText, so its renders tell which parts rendered.
const mockRenderedTexts = new Set();
jest.mock('../../../components/AppText', () => {
  const actual = jest.requireActual('../../../components/AppText');
  function AppText(props) {
    mockRenderedTexts.add(String(props.children));
    return <actual.AppText {...props} />;
  }
  return { ...actual, AppText };
});

const ROW_TEXTS = ['Say the bedtime Shema', '+10'];
const SECTION_COUNT_TEXTS = ['3/3'];
const SUMMARY_TEXTS = ['/7', 'today', 'in total', 'day streak', '3 more. One step at a time.'];
const STRIP_DAY_TEXTS = ['Today', '45 pts'];
const NUMBER_PATTERN = /^[\d,]+$/;

describe('a tick on Today', () => {
  it('renders only its row, its section count, the summary and its strip day', async () => {
    const { press } = await renderApp({ scenario: 'sample' });
    mockRenderedTexts.clear();

    await press('Say the bedtime Shema', 'checkbox');

    const renderedTexts = [...mockRenderedTexts].filter((text) => !NUMBER_PATTERN.test(text));
    const expectedTexts = [...ROW_TEXTS, ...SECTION_COUNT_TEXTS, ...SUMMARY_TEXTS, ...STRIP_DAY_TEXTS];
    expect(renderedTexts.sort()).toEqual(expectedTexts.sort());
  });
});
