import { render, screen } from '@testing-library/react-native';
import { createLocale, LocaleContext } from '../../hooks/useLocale';
import { FONT_FAMILIES } from '../../theme/typography';
import { Markdown } from '../Markdown';

function renderMarkdown(source: string, language = 'en') {
  return render(
    <LocaleContext value={createLocale(language)}>
      <Markdown source={source} />
    </LocaleContext>,
  );
}

describe('Markdown', () => {
  it.each([
    ['en', 'latin', 'Backup'],
    ['he', 'hebrew', 'גיבוי'],
    ['ru', 'cyrillic', 'Копия'],
  ])('sets bold text in the strong font of %s', async (language, script, word) => {
    await renderMarkdown(`**${word}** …`, language);

    expect(screen.getByText(word)).toHaveStyle({ fontFamily: FONT_FAMILIES[script].strong });
  });

  it('numbers the items of an ordered list', async () => {
    await renderMarkdown('Steps:\n\n1. Open **Today**.\n2. Tap a goal.');

    expect(screen.root).toHaveTextContent('Steps:1.Open Today.2.Tap a goal.');
  });

  it('marks the items of an unordered list with bullets', async () => {
    await renderMarkdown('- First\n- Second');

    expect(screen.root).toHaveTextContent('•First•Second');
  });

  it('leaves punctuation as it is written', async () => {
    await renderMarkdown('"Quoted" (c) -- text');

    expect(screen.root).toHaveTextContent('"Quoted" (c) -- text');
  });
});
