import openApi from '../../server/openapi.json';
import {createI18n, translations} from '../../src/i18n';
import {getErrorCodeMessage} from '../../src/i18n/errorMessages';
import {languageSchema} from '../../src/types/apiSchemas';

function flattenMessages(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(tree: object) {
  return flattenMessages(tree).map(([key]) => key);
}

function listPlaceholders(tree: object) {
  return flattenMessages(tree).map(([key, message]) => [
    key,
    message.match(/{{.+?}}/g)?.sort(),
  ]);
}

function listPluralStems(tree: object, suffix: string) {
  return listKeys(tree)
    .filter(key => key.endsWith(suffix))
    .map(key => key.slice(0, -suffix.length));
}

describe.each(languageSchema.options)('%s', language => {
  const messages = translations[language];

  it('has the keys of English', () => {
    expect(listKeys(messages)).toEqual(listKeys(translations.en));
  });

  it('has the placeholders of English', () => {
    expect(listPlaceholders(messages)).toEqual(
      listPlaceholders(translations.en),
    );
  });

  it('has a singular for each plural', () => {
    expect(listPluralStems(messages, '_one')).toEqual(
      listPluralStems(messages, '_other'),
    );
  });

  it('has a message for each server error code', () => {
    expect(Object.keys(messages.errors)).toEqual(
      expect.arrayContaining(openApi.components.schemas.ErrorCode.enum),
    );
  });
});

it('uses the singular for zero in French', () => {
  expect(createI18n('fr').t('common.itemCount', {count: 0})).toBe('0 document');
});

it('uses the generic message for an unknown error code', () => {
  expect(getErrorCodeMessage(createI18n('en').t, 'added_later')).toBe(
    'Something went wrong',
  );
});

it.each(['<b>A & B</b>', '{{item}}', '$t(common.done)', '$& $1'])(
  'keeps the title %s as text',
  title => {
    expect(
      getErrorCodeMessage(createI18n('en').t, 'item_not_for_loan', title),
    ).toBe(`“${title}” is not for loan`);
  },
);
