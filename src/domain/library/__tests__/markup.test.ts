import { getPlainText, parseMarkup } from '../markup';

function getText(html) {
  return getPlainText(parseMarkup(html).runs);
}

describe('parseMarkup', () => {
  it('keeps a footnote with nested italics apart from the verse', () => {
    const { runs, footnotes } = parseMarkup(
      'Light<sup class="footnote-marker">a</sup><i class="footnote">Or <i>dawn</i> here.</i> came.',
    );

    expect(runs).toEqual([{ text: 'Light' }, { text: 'a', isFootnoteMarker: true }, { text: ' came.' }]);
    expect(footnotes).toEqual([
      { marker: 'a', runs: [{ text: 'Or ' }, { text: 'dawn', isItalic: true }, { text: ' here.' }] },
    ]);
  });

  it('marks a footnote that has no marker with an asterisk', () => {
    expect(parseMarkup('Light<i class="footnote">Note</i>').footnotes[0].marker).toBe('*');
  });

  it('inserts no space where a tag splits a word', () => {
    expect(getText('G<small>OD</small>')).toBe('GOD');
  });

  it('combines nested styles', () => {
    expect(parseMarkup('<big><strong>א</strong></big>').runs).toEqual([{ text: 'א', size: 'big', isBold: true }]);
  });

  it.each([
    ['decodes entities', 'a&nbsp;b &amp; c&thinsp;d', 'a b & c\u2009d'],
    ['turns br into a line break', 'one <br> two<br>', 'one\ntwo'],
    ['turns a paragraph sign into a line break', 'א&nbsp;<span class="mam-spi-samekh">{ס}</span>&nbsp;&nbsp;ב', 'א\nב'],
    ['drops empty commentary markers', 'a <i data-commentator="Taz"></i> b', 'a b'],
    ['replaces an image with its description', 'See <img src="x.png" alt="the altar">', 'See the altar'],
    ['keeps the text of a link', '<a href="/Psalms.1">Psalms 1</a>', 'Psalms 1'],
    ['tolerates unbalanced tags', '</i>a <b>b', 'a b'],
  ])('%s', (_, html, expectedText) => {
    expect(getText(html)).toBe(expectedText);
  });
});
