import {getSpineLabelLines} from '../../src/utils/items';
import {buildItem} from '../support/builders';

it.each([
  [{callNumber: 'QA76.73.C15 K47'}, ['QA', '76.73', '.C15', 'K47']],
  [
    {callNumber: 'BF441 .K238', volume: 'v.2', copyNumber: 'c.3'},
    ['BF', '441', '.K238', 'v.2', 'c.3'],
  ],
  [{callNumber: 'Folio PR3403.A1'}, ['Folio', 'PR', '3403', '.A1']],
  [{callNumber: '823.8 D55'}, ['823.8', 'D55']],
  [{callNumber: ''}, []],
])('getSpineLabelLines splits %j', (fields, expectedLines) => {
  expect(getSpineLabelLines(buildItem('1', fields))).toEqual(expectedLines);
});
