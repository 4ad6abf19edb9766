import { createEmptyJournal } from '../../../../test/journalBuilders';
import { createGoalForm, validateGoalForm } from '../goalForm';

const validForm = { ...createGoalForm(createEmptyJournal().categories), title: 'Call home' };

describe('validateGoalForm', () => {
  it.each([{ title: '🕯'.repeat(80) }, { title: ` ${'a'.repeat(80)} ` }, { pointsText: '1' }, { pointsText: '100 ' }])(
    'accepts %j',
    (changes) => {
      expect(validateGoalForm({ ...validForm, ...changes })).toEqual({});
    },
  );

  it.each([
    [{ title: ' \t' }, { title: 'empty' }],
    [{ title: 'a'.repeat(81) }, { title: 'tooLong' }],
    [{ category: { newName: ' ' } }, { category: 'empty' }],
    [{ category: { newName: 'a'.repeat(41) } }, { category: 'tooLong' }],
    [{ weekdays: [] }, { weekdays: 'empty' }],
  ])('rejects %j', (changes, expectedErrors) => {
    expect(validateGoalForm({ ...validForm, ...changes })).toEqual(expectedErrors);
  });

  it.each(['', '0', '101', '-5', '2.5', '1e1', '0x10', 'ten'])('rejects the points %j', (pointsText) => {
    expect(validateGoalForm({ ...validForm, pointsText })).toEqual({ points: 'outOfRange' });
  });
});

describe('createGoalForm', () => {
  it('asks for a new category when none exists', () => {
    expect(createGoalForm([]).category).toEqual({ newName: '' });
  });
});
