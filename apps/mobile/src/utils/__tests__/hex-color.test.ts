import { parseHexColor } from '../hex-color';

it.each(['#22AA3c', '22aa3c', ' # 22 AA 3C\n'])('normalizes %j', (input) => {
  expect(parseHexColor(input)).toBe('#22aa3c');
});

it('expands three digits', () => {
  expect(parseHexColor('#F0a')).toBe('#ff00aa');
});

it.each(['', '#', '22aa3', '22aa3cff', 'green'])('rejects %j', (input) => {
  expect(parseHexColor(input)).toBeNull();
});
