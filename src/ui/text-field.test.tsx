import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './text-field';

const LIMIT_ERROR = 'That is too long. The limit is 5 characters.';

function renderField(initialValue: string) {
  const onChangeText = jest.fn();
  const createField = (value: string) => (
    <TextField label="Message" value={value} maxCharacters={5} onChangeText={onChangeText} />
  );
  render(createField(initialValue));
  return {
    onChangeText,
    enterText: (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text),
    setValue: (value: string) => screen.rerender(createField(value)),
  };
}

test('rejects an edit over the limit', () => {
  const { enterText, onChangeText } = renderField('12345');

  enterText('123456');

  expect(onChangeText).not.toHaveBeenCalled();
  expect(screen.getByText(LIMIT_ERROR)).toBeOnTheScreen();
});

test('accepts a deletion from a value that is already over the limit', () => {
  const { enterText, onChangeText } = renderField('12345678');

  enterText('1234567');

  expect(onChangeText).toHaveBeenCalledWith('1234567');
});

test('clears the limit error when the parent replaces the value', () => {
  const { enterText, setValue } = renderField('12345');
  enterText('123456');

  setValue('SOS');

  expect(screen.queryByText(LIMIT_ERROR)).toBeNull();
});
