import { expect, test } from 'vitest';
import { parseClasses } from './classes';

test.each([', ', '，', '、', '، '])('classes that are separated by "%s" are read one by one', (separator) => {
  expect(parseClasses(`Army${separator}Navy`)).toEqual(['army', 'navy']);
});
