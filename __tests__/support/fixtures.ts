import {buildItem, buildPatron} from './builders';

export const LOST_ITEM = buildItem('901', {
  status: 'lost',
  exceptionType: 'lost',
});
export const HELD_ITEM = buildItem('902', {
  hasOpenHold: true,
  exceptionType: 'onHold',
});
export const PATRON = buildPatron('P1');
export const BLOCKED_PATRON = buildPatron('P2', {
  name: 'Jonas Lindqvist',
  blocked: true,
  blockReason: 'Unpaid fees',
});
export const EXPIRED_TOKEN = 'expired-token';
export const VALID_PASSWORD = 'correct password';
/** The end of February 6 in the institution's time zone. */
export const DUE_AT = '2027-02-07T05:59:59Z';

export const BRANCHES = [
  {id: 'main', name: 'Main', shelvingLocations: ['Display', 'Stacks']},
  {id: 'law', name: 'Law', shelvingLocations: ['Law Stacks']},
];
