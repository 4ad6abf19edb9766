import { LANGUAGES, type Language } from '../language';
import { CRISIS_ENTRY_ID, MAX_QUESTION_LENGTH, type HelpEntry, type HelpLexicon } from './helpContent';
import { HelpIndex } from './HelpIndex';
import { TypoCorrector } from './TypoCorrector';
import { Vocabulary, type QuestionWord } from './Vocabulary';

const CRISIS_TERM = 'crisis';

function hasCrisisTerm(words: QuestionWord[]): boolean {
  return words.some(({ terms }) => terms.includes(CRISIS_TERM));
}

/** Answers questions in one language. Construction builds its indexes. */
export class HelpBot<Entry extends HelpEntry> {
  private readonly index: HelpIndex;
  private readonly vocabulary: Vocabulary;
  private readonly corrector: TypoCorrector;
  /** A person in crisis may write in their mother tongue, whatever the interface language. */
  private readonly foreignCrisisVocabularies: Vocabulary[];

  constructor(
    private readonly entries: readonly Entry[],
    lexicons: Record<Language, HelpLexicon>,
    language: Language,
  ) {
    this.index = new HelpIndex(entries);
    this.vocabulary = new Vocabulary(language, lexicons[language].stopWords, lexicons[language].terms);
    this.corrector = new TypoCorrector(language, this.vocabulary.stemsByWord);
    this.foreignCrisisVocabularies = LANGUAGES.filter((other) => other !== language).map((foreignLanguage) => {
      const { stopWords, terms } = lexicons[foreignLanguage];
      return new Vocabulary(foreignLanguage, stopWords, { [CRISIS_TERM]: terms[CRISIS_TERM] ?? '' });
    });
  }

  /** Returns the entry that answers `question`, or null when none does. */
  findEntry(question: string): Entry | null {
    const text = question.slice(0, MAX_QUESTION_LENGTH);
    const words = this.vocabulary.parseQuestion(text, this.corrector);
    const isCrisis =
      hasCrisisTerm(words) ||
      this.foreignCrisisVocabularies.some((vocabulary) => hasCrisisTerm(vocabulary.parseQuestion(text)));
    const entryId = isCrisis ? CRISIS_ENTRY_ID : this.index.findEntryId(words);
    return this.entries.find(({ id }) => id === entryId) ?? null;
  }
}
