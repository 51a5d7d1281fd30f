import { addressKeys } from '@mls/core/addresses';
import { expect, test } from 'vitest';

test.each([
  [
    '88 N. Harbor View Dr., Apt 4B',
    '88 north harbor vw drive #4-b',
    '88 N HARBOR VIEW DR 4B',
    'Unit 4 B, 88 N Harbor View Dr',
  ],
  ['2230 West Fifth Street', '2230 W 5th St', '2230 w. 5 st'],
  ['7 Twenty-First Ave N.W.', '7 21st Avenue Northwest'],
  ['12 St. Mary’s Ct', '12 Saint Marys Court'],
  ['5 Cañada Rd Unit #07', '05 Canada Road Ste 7'],
  ['1539½ Battery Dr', '1539 1/2 Battery Drive'],
  ['1200 Elm St', '1,200 Elm St', '1200.0 Elm St'],
  ['9 Mt Airy Hwy', '9 Mount Airy Highway'],
])('%s reads the same in its other spellings', (first, ...others) => {
  for (const other of others) expect(addressKeys(other), other).toEqual(addressKeys(first));
});

test.each([
  ['400 W North St #1004', '400', 'west north street', '1004'],
  ['1200 N St', '1200', 'n street', null],
  ['310 County Road 12', '310', 'county road 12', null],
  ['45 Avenue N', '45', 'avenue n', null],
  ['45 W Avenue B', '45', 'west avenue b', null],
  ['800 Space Center Blvd', '800', 'space center boulevard', null],
  ['3409 Rock Creek Dr Lot 85', '3409', 'rock creek drive', '85'],
  ['6 Elm St Bldg 2 Unit 5', '6', 'elm street', '2-5'],
  ['6309 Kayton St Unit 3061 McCrory', '6309', 'kayton street', '3061'],
  ['34-12 36th St', '34-12', '36th street', null],
  ['12B Elm St', '12b', 'elm street', null],
  ['0 Quarry Rd', null, 'quarry road', null],
  ['5th Ave', null, '5th avenue', null],
  ['', null, null, null],
])('reads %s', (line, houseNumber, streetKey, unit) => {
  expect(addressKeys(line)).toEqual({ houseNumber, streetKey, unit });
});
