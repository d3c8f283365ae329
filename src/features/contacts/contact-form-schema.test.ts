import * as v from 'valibot';

import { contactFormSchema } from './contact-form-schema';

const VALID_VALUES = { name: 'Home', phone: '112', type: 'family', note: '' };

function listMessages(values: Partial<typeof VALID_VALUES>) {
  const { issues = [] } = v.safeParse(contactFormSchema, { ...VALID_VALUES, ...values });
  return issues.map((issue) => issue.message);
}

test('trims the name', () => {
  expect(v.parse(contactFormSchema, { ...VALID_VALUES, name: ' Home ' }).name).toBe('Home');
});

test('turns a blank note into null', () => {
  expect(v.parse(contactFormSchema, { ...VALID_VALUES, note: ' \n' }).note).toBeNull();
});

test('rejects a blank name', () => {
  expect(listMessages({ name: '  ' })).toEqual(['Enter a name.']);
});

test('counts the characters of a name after trimming, not its UTF-16 units', () => {
  expect(listMessages({ name: ` ${'🏕'.repeat(40)} ` })).toEqual([]);
});

test('rejects a name of 41 characters', () => {
  expect(listMessages({ name: 'a'.repeat(41) })).toEqual(['Use 40 characters or fewer.']);
});

test('names the extension as the cause of a phone error', () => {
  expect(listMessages({ phone: '202 555 0142 x12' })).toEqual([
    expect.stringContaining('extension'),
  ]);
});

test.each(['110 119', '999 112', '15 17 18', '110 - 119', '１１０　１１９', 'Tel. 112 1414'])(
  'rejects %j as separate emergency numbers',
  (phone) => {
    expect(listMessages({ phone })).toEqual([
      expect.stringContaining('separate emergency numbers'),
    ]);
  },
);

test.each(['116 117', '116 123', '118 118', '13 11 14', '132 500', '+33 15 17 18', '110119'])(
  'accepts %j as one number',
  (phone) => {
    expect(listMessages({ phone })).toEqual([]);
  },
);
