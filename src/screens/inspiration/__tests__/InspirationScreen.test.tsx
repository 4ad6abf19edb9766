import { screen } from '@testing-library/react-native';
import { TODAY } from '../../../../test/createTestDevice';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { getDailyQuote } from '../../../domain/dailyQuote';
import { listDates } from '../../../domain/calendar/dates';

const DATES = listDates('2027-01-01', '2027-12-31');

async function openInspiration({ date = TODAY, language = 'en' } = {}) {
  const app = await renderApp({ now: `${date}T12:00:00`, language });
  const quote = getDailyQuote(date);
  await app.user.press(screen.getByText(quote.original));
  await advanceTime();
  return { ...app, quote };
}

describe('InspirationScreen', () => {
  it('shows the translation and the source in the interface language', async () => {
    const { quote } = await openInspiration({ language: 'ru' });

    expect(screen.getByText(quote.translations.ru)).toBeOnTheScreen();
    expect(screen.getByText(quote.source.ru)).toBeOnTheScreen();
  });

  it('shows the modern Hebrew of a quote that has it', async () => {
    const date = DATES.find((candidate) => getDailyQuote(candidate).translations.he);

    const { quote } = await openInspiration({ date, language: 'he' });

    expect(screen.getByText(quote.translations.he)).toBeOnTheScreen();
  });

  it('shows only the original and its source in Hebrew otherwise', async () => {
    const date = DATES.find((candidate) => !getDailyQuote(candidate).translations.he);

    const { quote } = await openInspiration({ date, language: 'he' });

    expect(screen.getByText(quote.original).parent).toHaveTextContent(quote.original + quote.source.he);
  });

  it('shares the quote of an earlier day with the date of that day', async () => {
    const { user } = await openInspiration();

    await user.press(screen.getAllByRole('button', { name: 'Share this quote' })[0]);
    await advanceTime();

    expect(screen.getByTestId('share-picture')).toHaveTextContent(
      `2 Shevat 5787${getDailyQuote('2027-01-10').original}`,
      { exact: false },
    );
  });
});
