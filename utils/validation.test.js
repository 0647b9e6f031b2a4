import { displayNameSchema } from './validation';

test('counts an emoji as one character', () => {
  expect(displayNameSchema.isValidSync('🦊'.repeat(30))).toBe(true);
});

test('rejects a name over the limit', () => {
  expect(() => displayNameSchema.validateSync('a'.repeat(31))).toThrow(
    'Use 30 characters or fewer',
  );
});

test('rejects a name of only spaces', () => {
  expect(() => displayNameSchema.validateSync('   ')).toThrow('Enter your name');
});
