import {screen} from '@testing-library/react-native';
import {buildItem} from '../../support/builders';
import {DUE_AT} from '../../support/fixtures';
import {
  advanceTime,
  pressButton,
  renderTask,
  selectOption,
  typeText,
} from '../../support/renderApp';

function typeQuery(text: string) {
  typeText('Title, author, call number or ISBN', text);
}

it('shows availability by branch', async () => {
  await renderTask('Catalog Search');

  typeQuery('Title 3');

  expect(await screen.findByText('Main 1 of 2')).toBeVisible();
});

it('sends one search for text that is typed without a pause', async () => {
  const {server} = await renderTask('Catalog Search');

  ['T', 'Ti', 'Tit'].forEach(typeQuery);
  await advanceTime(1_000);
  await advanceTime();

  expect(server.listRequests(/catalog/)).toMatchObject([{params: {q: 'Tit'}}]);
});

it('filters by format', async () => {
  const {server} = await renderTask('Catalog Search');
  server.items.push(buildItem('6', {format: 'video'}));
  typeQuery('Title');

  await selectOption('Video');

  expect(await screen.findByText('1 result')).toBeVisible();
});

it("shows a copy's due date in the detail view", async () => {
  const {server} = await renderTask('Catalog Search');
  server.items = [buildItem('1', {status: 'checkedOut', dueAt: DUE_AT})];
  typeQuery('Title');

  await pressButton(/Title 1/);

  expect(await screen.findByText('Due Feb 6, 2027')).toBeVisible();
});

it('says that search needs a connection', async () => {
  const {setOnline} = await renderTask('Catalog Search');

  await setOnline(false);

  expect(screen.getByText('Search needs a connection')).toBeVisible();
});

it('sends only the latest text after a slow search', async () => {
  const {server} = await renderTask('Catalog Search');
  server.latencyMs = 1_000;

  for (const text of ['T', 'Ti', 'Title 3']) {
    typeQuery(text);
    await advanceTime(300);
  }

  expect(await screen.findByText('1 result')).toBeVisible();
  expect(server.listRequests(/catalog/).map(({params}) => params.q)).toEqual([
    'T',
    'Title 3',
  ]);
});
